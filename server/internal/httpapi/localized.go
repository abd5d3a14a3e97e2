package httpapi

import (
	"machikoe/server/internal/broadcast"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/language"
)

func toAPITexts(texts broadcast.Translations) api.LocalizedTextMap {
	converted := api.LocalizedTextMap{}
	for code, text := range texts {
		converted[string(code)] = api.LocalizedText{Title: text.Title, Body: text.Body}
	}
	return converted
}

// fromAPITexts returns nil for an absent property.
func fromAPITexts(texts *api.LocalizedTextMap) broadcast.Translations {
	if texts == nil {
		return nil
	}
	converted := broadcast.Translations{}
	for code, text := range *texts {
		converted[language.Code(code)] = broadcast.Text{Title: text.Title, Body: text.Body}
	}
	return converted
}

// convertNameKeys converts names between language.Code keys and the API's plain strings.
func convertNameKeys[To, From ~string](names map[From]string) map[To]string {
	converted := make(map[To]string, len(names))
	for code, name := range names {
		converted[To(code)] = name
	}
	return converted
}
