package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/httpapi/api"
)

func TestListTemplates_NamesEachIn10Languages(t *testing.T) {
	f := newOrderFixture(t)

	templates := apptest.Decode[api.BroadcastTemplateList](f.officer.Get("/staff/broadcast-templates"), http.StatusOK).Items

	require.GreaterOrEqual(t, len(templates), 12)
	for _, template := range templates {
		assert.Len(t, template.Names, 10, template.ID)
	}
}

func TestRenderTemplate_EveryTemplateCanBePublished(t *testing.T) {
	f := newOrderFixture(t)
	arguments := api.TemplateArguments{
		DistrictIds: &[]string{"honmachi"}, ShelterIds: &[]uuid.UUID{f.createShelter("Gymnasium")},
		StartsAt: new(time.Now()), EndsAt: new(time.Now().Add(time.Hour)),
	}

	for _, template := range apptest.Decode[api.BroadcastTemplateList](f.officer.Get("/staff/broadcast-templates"), http.StatusOK).Items {
		content := apptest.Decode[api.BroadcastContent](f.officer.Post("/staff/broadcast-templates/"+template.ID+"/render", arguments), http.StatusOK)
		published := apptest.Decode[api.StaffBroadcast](f.officer.Post("/staff/broadcasts", api.BroadcastInput{
			TitleJa: content.TitleJa, BodyJa: content.BodyJa, Category: content.Category,
			Translations: &content.Translations, Status: "published",
		}), http.StatusCreated)

		assert.Len(t, published.Translations, 9, template.ID)
	}
}

func TestRenderTemplate_RejectsAnUnknownShelter(t *testing.T) {
	f := newOrderFixture(t)
	arguments := api.TemplateArguments{ShelterIds: &[]uuid.UUID{f.createShelter("Gymnasium"), uuid.New()}}

	response := f.officer.Post("/staff/broadcast-templates/sheltersOpened/render", arguments)

	response.RequireProblem(http.StatusUnprocessableEntity, "validation_failed")
}

func TestRenderTemplate_RejectsAnUnknownTemplate(t *testing.T) {
	f := newOrderFixture(t)

	response := f.officer.Post("/staff/broadcast-templates/volcano/render", api.TemplateArguments{})

	response.RequireProblem(http.StatusNotFound, "not_found")
}
