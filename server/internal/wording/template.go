package wording

import (
	"slices"
	"time"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/broadcast"
	"machikoe/server/internal/language"
	"machikoe/server/internal/shelter"
)

// Parameter is a value of TemplateParameter in openapi.yaml.
type Parameter string

// The values of Parameter.
const (
	DistrictIDs Parameter = "districtIds"
	ShelterIDs  Parameter = "shelterIds"
	StartsAt    Parameter = "startsAt"
	EndsAt      Parameter = "endsAt"
)

var placeholdersByParameter = map[Parameter]string{
	DistrictIDs: "districts",
	ShelterIDs:  "shelters",
	StartsAt:    "startsAt",
	EndsAt:      "endsAt",
}

// Template is a broadcast with fixed wording. It requires all of its Parameters.
type Template struct {
	ID         string
	Category   broadcast.Category
	Parameters []Parameter
}

var templates = []Template{
	{"strongEarthquake", broadcast.CategoryEmergency, nil},
	{"fire", broadcast.CategoryEmergency, []Parameter{DistrictIDs}},
	{"typhoonApproaching", broadcast.CategoryEvacuation, []Parameter{StartsAt}},
	{"sheltersOpened", broadcast.CategoryEvacuation, []Parameter{ShelterIDs}},
	{"sheltersClosed", broadcast.CategoryEvacuation, []Parameter{ShelterIDs}},
	{"fireExtinguished", broadcast.CategoryGeneral, []Parameter{DistrictIDs}},
	{"roadClosed", broadcast.CategoryGeneral, []Parameter{DistrictIDs, StartsAt}},
	{"roadReopened", broadcast.CategoryGeneral, []Parameter{DistrictIDs}},
	{"waterOutage", broadcast.CategoryGeneral, []Parameter{DistrictIDs, StartsAt}},
	{"plannedWaterOutage", broadcast.CategoryGeneral, []Parameter{DistrictIDs, StartsAt, EndsAt}},
	{"waterRestored", broadcast.CategoryGeneral, []Parameter{DistrictIDs}},
	{"powerOutage", broadcast.CategoryGeneral, []Parameter{DistrictIDs}},
	{"heatStrokeAlert", broadcast.CategoryGeneral, nil},
	{"bearSighting", broadcast.CategoryGeneral, []Parameter{DistrictIDs, StartsAt}},
	{"drillAnnouncement", broadcast.CategoryGeneral, []Parameter{DistrictIDs, StartsAt}},
	{"testBroadcast", broadcast.CategoryGeneral, nil},
}

// Arguments fill a template. Those that it does not require are ignored.
type Arguments struct {
	DistrictIDs []string
	Shelters    []shelter.Shelter
	StartsAt    time.Time
	EndsAt      time.Time
}

// ListTemplates returns every template, the most urgent first.
func ListTemplates() []Template {
	return slices.Clone(templates)
}

// GetTemplate returns the template with the given id.
func GetTemplate(id string) (Template, error) {
	index := slices.IndexFunc(templates, func(template Template) bool { return template.ID == id })
	if index < 0 {
		return Template{}, apperror.NotFound("template %q does not exist", id)
	}
	return templates[index], nil
}

// GetTemplateNames returns the title of template in every language.
func (c *Catalog) GetTemplateNames(template Template) map[language.Code]string {
	names := map[language.Code]string{}
	for code, languageRenderer := range c.renderers {
		names[code] = languageRenderer.messages[template.getKey("title")]
	}
	return names
}

// RenderTemplate validates arguments and renders template in every language.
func (c *Catalog) RenderTemplate(template Template, arguments Arguments) (Texts, error) {
	var fields []apperror.FieldError
	for _, parameter := range template.Parameters {
		if code := c.getArgumentErrorCode(parameter, arguments); code != "" {
			fields = append(fields, apperror.FieldError{Field: string(parameter), Code: code})
		}
	}
	if len(fields) > 0 {
		return nil, apperror.Invalid(fields...)
	}

	return c.renderAll(broadcast.MaxBodyLength, func(r renderer) broadcast.Text {
		return r.renderTemplate(template, arguments)
	})
}

// getArgumentErrorCode returns "" when arguments hold a valid value for parameter.
func (c *Catalog) getArgumentErrorCode(parameter Parameter, arguments Arguments) string {
	isUnknownDistrict := func(id string) bool { return !c.town.HasDistrict(id) }
	switch {
	case parameter == DistrictIDs && len(arguments.DistrictIDs) == 0,
		parameter == ShelterIDs && len(arguments.Shelters) == 0,
		parameter == StartsAt && arguments.StartsAt.IsZero(),
		parameter == EndsAt && arguments.EndsAt.IsZero():
		return apperror.FieldRequired
	case parameter == DistrictIDs && slices.ContainsFunc(arguments.DistrictIDs, isUnknownDistrict):
		return apperror.FieldInvalid
	case parameter == EndsAt && !arguments.EndsAt.After(arguments.StartsAt):
		return apperror.FieldOutOfRange
	default:
		return ""
	}
}

func (r renderer) renderTemplate(template Template, arguments Arguments) broadcast.Text {
	body := r.format(template.getKey("body"), values{
		"districts": r.formatEveryDistrict(arguments.DistrictIDs),
		"shelters":  r.formatShelters(arguments.Shelters),
		"startsAt":  r.formatDateTime(arguments.StartsAt),
		"endsAt":    r.formatDateTime(arguments.EndsAt),
	})
	return broadcast.Text{Title: r.messages[template.getKey("title")], Body: joinLines(r.formatSpeaker(), body)}
}

func (t Template) getKey(name string) string {
	return "templates." + t.ID + "." + name
}
