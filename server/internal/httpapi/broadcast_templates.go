package httpapi

import (
	"context"
	"net/http"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/language"
	"machikoe/server/internal/shelter"
	"machikoe/server/internal/wording"
)

func (s *Server) ListBroadcastTemplates(w http.ResponseWriter, _ *http.Request) {
	writeJSON(w, http.StatusOK, api.BroadcastTemplateList{Items: mapSlice(wording.ListTemplates(), s.toAPITemplate)})
}

func (s *Server) RenderBroadcastTemplate(w http.ResponseWriter, r *http.Request, templateID string) {
	var body api.TemplateArguments
	if !readJSON(w, r, &body) {
		return
	}
	content, err := s.renderTemplate(r.Context(), templateID, body)
	writeResult(w, r, content, err)
}

func (s *Server) renderTemplate(ctx context.Context, templateID string, input api.TemplateArguments) (api.BroadcastContent, error) {
	template, err := wording.GetTemplate(templateID)
	if err != nil {
		return api.BroadcastContent{}, err
	}
	shelterIDs := fromOptional(input.ShelterIds)
	shelters, err := shelter.ListByIDs(ctx, s.DB, shelterIDs)
	if err != nil {
		return api.BroadcastContent{}, err
	}
	if len(shelters) != len(shelterIDs) {
		return api.BroadcastContent{}, apperror.InvalidField("shelterIds", apperror.FieldInvalid)
	}

	texts, err := s.Wording.RenderTemplate(template, wording.Arguments{
		DistrictIDs: fromOptional(input.DistrictIds),
		Shelters:    shelters,
		StartsAt:    fromOptional(input.StartsAt),
		EndsAt:      fromOptional(input.EndsAt),
	})
	if err != nil {
		return api.BroadcastContent{}, err
	}
	japanese := texts[language.Japanese]
	delete(texts, language.Japanese)
	return api.BroadcastContent{
		TitleJa: japanese.Title, BodyJa: japanese.Body,
		Category: api.BroadcastCategory(template.Category), Translations: toAPITexts(texts),
	}, nil
}

func (s *Server) toAPITemplate(template wording.Template) api.BroadcastTemplate {
	return api.BroadcastTemplate{
		ID:         template.ID,
		Category:   api.BroadcastCategory(template.Category),
		Names:      convertNameKeys[string](s.Wording.GetTemplateNames(template)),
		Parameters: convertStrings[api.TemplateParameter](template.Parameters),
	}
}
