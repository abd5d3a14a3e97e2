// Package openapitest derives requests from openapi.yaml, so that a test covers every operation,
// including those added later.
package openapitest

import (
	"maps"
	"net/http"
	"path"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v3"

	"machikoe/server"
	"machikoe/server/internal/staff"
)

// Operation is one method of one path.
type Operation struct {
	ID, Method, Pattern string
	// Role is the lowest role that may call the operation, or empty for a public one.
	Role       staff.Role
	Parameters []Parameter
	// SampleBody is a JSON value with every property set, or nil without a JSON body.
	SampleBody any
	IsUpload   bool
}

// Parameter is a path, query or header parameter.
type Parameter struct {
	Name, In, SampleValue string
}

type document struct {
	Paths map[string]struct {
		Parameters                    []parameterObject
		Get, Post, Put, Patch, Delete *operationObject
	}
	Components struct {
		Parameters    map[string]parameterObject
		RequestBodies map[string]bodyObject `yaml:"requestBodies"`
		Schemas       map[string]schema
	}
}

type operationObject struct {
	OperationID string `yaml:"operationId"`
	Security    []map[string][]staff.Role
	Parameters  []parameterObject
	RequestBody bodyObject `yaml:"requestBody"`
}

type parameterObject struct {
	Ref      string `yaml:"$ref"`
	Name, In string
	Schema   schema
}

type bodyObject struct {
	Ref     string `yaml:"$ref"`
	Content map[string]struct{ Schema schema }
}

// ListOperations returns every operation, ordered by ID.
func ListOperations(t testing.TB) []Operation {
	t.Helper()
	var spec document
	require.NoError(t, yaml.Unmarshal(server.OpenAPI, &spec))

	operations := map[string]Operation{}
	for pattern, item := range spec.Paths {
		for method, object := range map[string]*operationObject{
			http.MethodGet: item.Get, http.MethodPost: item.Post, http.MethodPut: item.Put,
			http.MethodPatch: item.Patch, http.MethodDelete: item.Delete,
		} {
			if object == nil {
				continue
			}
			operation := Operation{ID: object.OperationID, Method: method, Pattern: pattern}
			if len(object.Security) > 0 {
				operation.Role = object.Security[0]["staffSession"][0]
			}
			for _, parameter := range slices.Concat(item.Parameters, object.Parameters) {
				operation.Parameters = append(operation.Parameters, spec.resolveParameter(parameter))
			}
			operation.SampleBody, operation.IsUpload = spec.resolveBody(object.RequestBody)
			operations[operation.ID] = operation
		}
	}
	require.NotEmpty(t, operations)
	return slices.SortedFunc(maps.Values(operations), func(a, b Operation) int { return strings.Compare(a.ID, b.ID) })
}

// FilterOperations returns the operations for which isIncluded is true. There must be one.
func FilterOperations(t testing.TB, isIncluded func(Operation) bool) []Operation {
	t.Helper()
	operations := slices.DeleteFunc(ListOperations(t), func(operation Operation) bool { return !isIncluded(operation) })
	require.NotEmpty(t, operations)
	return operations
}

// IsProtected reports whether the operation requires a session.
func (o Operation) IsProtected() bool {
	return o.Role != ""
}

// HasJSONBody reports whether the operation reads a JSON body.
func (o Operation) HasJSONBody() bool {
	return o.SampleBody != nil
}

// HasBody reports whether the operation reads a JSON body or a file.
func (o Operation) HasBody() bool {
	return o.HasJSONBody() || o.IsUpload
}

func (d document) resolveParameter(object parameterObject) Parameter {
	if object.Ref != "" {
		object = d.Components.Parameters[path.Base(object.Ref)]
	}
	sampleValue, _ := d.buildSample(object.Name, object.Schema).(string)
	return Parameter{Name: object.Name, In: object.In, SampleValue: sampleValue}
}

func (d document) resolveBody(object bodyObject) (sampleBody any, isUpload bool) {
	if object.Ref != "" {
		object = d.Components.RequestBodies[path.Base(object.Ref)]
	}
	if content, ok := object.Content["application/json"]; ok {
		return d.buildSample("", content.Schema), false
	}
	_, isUpload = object.Content["multipart/form-data"]
	return nil, isUpload
}
