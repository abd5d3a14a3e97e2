package shelterimport

import (
	"strings"

	"machikoe/server/internal/spreadsheet"
)

// isSubheader reports whether row is the second row of header: it has no name, and either names
// a field or subdivides a merged cell of header.
func isSubheader(header, row spreadsheet.Row) bool {
	if row.Cell(parseLayout(header).columns[fieldName][0].index) != "" {
		return false
	}
	for index := range row.UsedWidth() {
		if header.Cell(index) == "" && row.Cell(index) != "" {
			return true
		}
	}
	return len(parseLayout(row).columns) > 0
}

// mergeSubheader returns one header for the two rows. A merged cell such as 災害種別 has its text
// in the first of the columns that it groups.
func mergeSubheader(header, subheader spreadsheet.Row) spreadsheet.Row {
	cells := make([]string, max(len(header.Cells), len(subheader.Cells)))
	var group string
	for index := range cells {
		upper, lower := header.Cell(index), subheader.Cell(index)
		if lower == "" {
			cells[index], group = upper, ""
			continue
		}
		if upper != "" {
			group = upper
		}
		cells[index] = combineHeaders(group, lower)
	}
	return spreadsheet.Row{Number: header.Number, Cells: cells}
}

// combineHeaders keeps the group of a hazard in its header, because a mark under 危険区域 means the
// opposite of one under 災害種別.
func combineHeaders(group, member string) string {
	groupField, isGroupKnown := findField(group)
	memberField, isMemberKnown := findField(member)
	switch {
	case isGroupKnown && (groupField.isHazard() || !isMemberKnown):
		return group
	case isMemberKnown && !memberField.isHazard():
		return member
	default:
		return strings.TrimSpace(group + " " + member)
	}
}
