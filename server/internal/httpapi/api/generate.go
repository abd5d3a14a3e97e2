// Package api holds the types and the router generated from openapi.yaml.
package api

//go:generate go -C ../../.. tool -modfile=tools/go.mod oapi-codegen -config internal/httpapi/api/oapi-codegen.yaml openapi.yaml
