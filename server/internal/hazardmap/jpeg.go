package hazardmap

import (
	"bytes"
	"encoding/binary"
)

const (
	jpegMarkerBytes  = 2
	jpegLengthBytes  = 2
	jpegFillByte     = 0xff
	jpegStartOfScan  = 0xda
	jpegEndOfPicture = "\xff\xd9"
)

// isCompleteJPEG looks for the end marker after the start of the picture data. A thumbnail
// before that has its own end marker, and cameras append megabytes of other data after it.
// Decoding the picture instead would need hundreds of megabytes for a large map.
func isCompleteJPEG(content []byte) bool {
	for offset := jpegMarkerBytes; offset+jpegMarkerBytes+jpegLengthBytes <= len(content); {
		switch content[offset+1] {
		case jpegStartOfScan:
			return bytes.Contains(content[offset:], []byte(jpegEndOfPicture))
		case jpegFillByte:
			offset++
		default:
			offset += jpegMarkerBytes + int(binary.BigEndian.Uint16(content[offset+jpegMarkerBytes:]))
		}
	}
	return false
}
