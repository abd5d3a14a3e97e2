package wording

import (
	"encoding/json"
	"fmt"
	"os"
	"strings"
)

// readMessages returns the strings of a wording file by dotted key. An array
// is one message whose elements are its lines.
func readMessages(path string) (map[string]string, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("read wording: %w", err)
	}
	var document map[string]any
	if err := json.Unmarshal(content, &document); err != nil {
		return nil, fmt.Errorf("%s: %w", path, err)
	}

	messages := map[string]string{}
	if err := flattenObject("", document, messages); err != nil {
		return nil, fmt.Errorf("%s: %w", path, err)
	}
	return messages, nil
}

func flattenObject(prefix string, object map[string]any, messages map[string]string) error {
	for name, value := range object {
		key := prefix + name
		if child, ok := value.(map[string]any); ok {
			if err := flattenObject(key+".", child, messages); err != nil {
				return err
			}
			continue
		}
		message, ok := parseMessage(value)
		if !ok {
			return fmt.Errorf("key %s must be a string or an array of strings", key)
		}
		messages[key] = message
	}
	return nil
}

func parseMessage(value any) (string, bool) {
	elements, ok := value.([]any)
	if !ok {
		elements = []any{value}
	}
	lines := make([]string, len(elements))
	for index, element := range elements {
		if lines[index], ok = element.(string); !ok {
			return "", false
		}
	}
	return strings.Join(lines, "\n"), true
}
