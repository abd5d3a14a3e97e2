package shelterimport

import (
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"machikoe/server/internal/shelter"
)

// maxReportedLength bounds the text of a cell that a report repeats.
const maxReportedLength = 80

// The spellings below are compared after foldText.
var (
	yesSpellings = []string{"1", "1.0", "○", "〇", "◯", "●", "◎", "✓", "✔", "true", "yes", "y", "可", "適", "はい"}
	// presentSpellings are a yes too, except under a hazard, where they can mean that the risk exists.
	presentSpellings = []string{"有", "あり"}
	noSpellings      = []string{"0", "0.0", "×", "✕", "✖", "x", "false", "no", "n", "不可", "不適", "否", "無", "なし", "いいえ"}
	// emptySpellings are what people type into a cell that has no value.
	emptySpellings = []string{"", "-", "‐", "−", "–", "—", "―", "ー", "─"}
	// unrestrictedSpellings are the values of 受入対象者 that admit everyone.
	unrestrictedSpellings = []string{"なし", "特になし", "制限なし", "指定なし", "一般"}
)

var (
	coordinatePattern = regexp.MustCompile(`^(\+?\d{1,3}(?:[.,]\d+)?(?:e[+-]?\d+)?)[°度]?$`)
	capacityPattern   = regexp.MustCompile(`^約? ?(\d+|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.00?|(\.\d{4,}))? ?[人名]?$`)
)

// cleanText puts text on one line and removes invisible characters.
func cleanText(text string) string {
	visibleText := strings.Map(func(character rune) rune {
		switch {
		case unicode.IsControl(character):
			return ' '
		case unicode.Is(unicode.Cf, character):
			return -1
		default:
			return character
		}
	}, text)
	return strings.Join(strings.Fields(visibleText), " ")
}

// foldText makes text comparable: NFKC, lower case, and no spaces.
func foldText(text string) string {
	return strings.ToLower(strings.Join(strings.Fields(norm.NFKC.String(text)), ""))
}

func abbreviateText(text string) string {
	if characters := []rune(text); len(characters) > maxReportedLength {
		return string(characters[:maxReportedLength]) + "…"
	}
	return text
}

func isEmptyValue(text string) bool {
	return slices.Contains(emptySpellings, foldText(text))
}

// parseFlag returns isYes only for a plain yes. Anything that is not a plain yes or no, such as
// △ or "2階以上", is not readable.
func parseFlag(field field, text string) (isYes, isReadable bool) {
	folded := foldText(text)
	isYes = slices.Contains(yesSpellings, folded) || (!field.isHazard() && slices.Contains(presentSpellings, folded))
	return isYes, isYes || slices.Contains(noSpellings, folded) || isEmptyValue(text)
}

func isRestrictedAdmission(text string) bool {
	return !isEmptyValue(text) && !slices.Contains(unrestrictedSpellings, foldText(text))
}

// parseCoordinate reads decimal degrees, with a decimal point or comma, or with an exponent.
func parseCoordinate(text string) (degrees float64, isReadable bool) {
	match := coordinatePattern.FindStringSubmatch(foldText(text))
	if match == nil {
		return 0, false
	}
	degrees, err := strconv.ParseFloat(strings.Replace(match[1], ",", ".", 1), 64)
	return degrees, err == nil
}

// parseCapacity reads a plain number of people such as "2,054人". It takes no number out of
// prose, which may be an area or a count for one of several buildings. A long fraction is the
// result of a formula, which a spreadsheet program displays rounded.
func parseCapacity(text string) (*int, ProblemCode) {
	match := capacityPattern.FindStringSubmatch(norm.NFKC.String(text))
	if match == nil {
		return nil, ProblemUnreadableCapacity
	}
	capacity, err := strconv.ParseFloat(strings.ReplaceAll(foldText(match[1]), ",", "")+match[2], 64)
	if err != nil || capacity > shelter.MaxCapacity {
		return nil, ProblemOversizedCapacity
	}
	return new(int(math.Round(capacity))), ""
}

// convertToHiragana returns a reading in the script by which the app sorts names.
func convertToHiragana(text string) string {
	return strings.Map(func(character rune) rune {
		if 'ァ' <= character && character <= 'ヶ' {
			return character - 'ァ' + 'ぁ'
		}
		return character
	}, norm.NFKC.String(text))
}
