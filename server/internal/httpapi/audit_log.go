package httpapi

import (
	"net/http"

	"machikoe/server/internal/audit"
	"machikoe/server/internal/httpapi/api"
)

func (s *Server) ListAuditEntries(w http.ResponseWriter, r *http.Request, params api.ListAuditEntriesParams) {
	page, err := audit.List(r.Context(), s.DB, fromOptional(params.Cursor))
	writeResult(w, r, api.AuditEntryPage{Items: mapSlice(page.Items, toAPIAuditEntry), NextCursor: toOptional(page.NextCursor)}, err)
}

func toAPIAuditEntry(entry audit.StoredEntry) api.AuditEntry {
	return api.AuditEntry{
		ID:         entry.ID,
		OccurredAt: entry.OccurredAt,
		ActorEmail: entry.ActorEmail,
		Action:     api.AuditAction(entry.Action),
		Summary:    entry.Summary,
	}
}
