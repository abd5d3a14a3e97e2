package openapitest

import (
	"fmt"
	"maps"
	"path"

	"github.com/google/uuid"
)

// samplesByName replaces the samples that would break a rule which a schema cannot express. A
// request then reaches the code behind the validation. The values suit the sample town.
var samplesByName = map[string]any{
	"cursor":      "",
	"districtId":  "honmachi",
	"districtIds": []any{"honmachi"},
	"email":       "sample@example.com",
	"endsAt":      "2030-01-01T12:00:00Z",
	"lat":         36.05,
	"lon":         138.82,
}

type schema struct {
	Ref                  string `yaml:"$ref"`
	Type, Format         string
	Enum                 []any
	AllOf                []schema `yaml:"allOf"`
	Items                *schema
	Properties           map[string]schema
	AdditionalProperties *schema `yaml:"additionalProperties"`
}

// buildSample returns a value of definition for the property or parameter called name.
func (d document) buildSample(name string, definition schema) any {
	if sample, ok := samplesByName[name]; ok {
		return sample
	}
	switch {
	case definition.Ref != "":
		return d.buildSample(name, d.Components.Schemas[path.Base(definition.Ref)])
	case len(definition.Enum) > 0:
		return definition.Enum[0]
	case definition.Format == "uuid", name == "Idempotency-Key":
		return uuid.NewString()
	case definition.Format == "date-time":
		return "2030-01-01T09:00:00Z"
	case definition.Type == "string":
		return "sample-string"
	case definition.Type == "integer", definition.Type == "number":
		return 1
	case definition.Type == "boolean":
		return true
	case definition.Type == "array":
		return []any{d.buildSample("", *definition.Items)}
	default:
		return d.buildSampleObject(definition)
	}
}

func (d document) buildSampleObject(definition schema) map[string]any {
	object := map[string]any{}
	for _, part := range definition.AllOf {
		maps.Copy(object, d.buildSample("", part).(map[string]any))
	}
	for name, property := range definition.Properties {
		object[name] = d.buildSample(name, property)
	}
	if definition.AdditionalProperties != nil {
		// Every map in the API is keyed by language.
		object["en"] = d.buildSample("", *definition.AdditionalProperties)
	}
	return object
}

// ReplaceEachLeaf returns copies of value, keyed by JSON Pointer. In each, replacement takes the
// position of one string, number or boolean.
func ReplaceEachLeaf(value, replacement any) map[string]any {
	variants := map[string]any{}
	switch container := value.(type) {
	case map[string]any:
		for name, child := range container {
			for pointer, childVariant := range ReplaceEachLeaf(child, replacement) {
				variant := maps.Clone(container)
				variant[name] = childVariant
				variants[fmt.Sprintf("/%s%s", name, pointer)] = variant
			}
		}
	case []any:
		for pointer, elementVariant := range ReplaceEachLeaf(container[0], replacement) {
			variants["/0"+pointer] = []any{elementVariant}
		}
	default:
		variants[""] = replacement
	}
	return variants
}
