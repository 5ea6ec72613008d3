package spreadsheet

import (
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/htmlindex"

	"tallyvan/internal/apperror"
)

// DefaultEncoding is the encoding of a CSV file unless the user chooses another.
const DefaultEncoding = "utf-8"

// Encoding is a text encoding that the user can choose. Name is its WHATWG name.
type Encoding struct {
	Name  string
	Label string
}

// Encodings lists the supported encodings.
var Encodings = []Encoding{
	{DefaultEncoding, "UTF-8"},
	{"windows-1252", "Western European (Windows-1252)"},
	{"macintosh", "Western European (Mac)"},
	{"utf-16le", "Unicode text (UTF-16)"},
	{"utf-16be", "Unicode text (UTF-16, big-endian)"},
	{"windows-1250", "Central European (Windows-1250)"},
	{"windows-1251", "Cyrillic (Windows-1251)"},
	{"windows-1253", "Greek (Windows-1253)"},
	{"windows-1254", "Turkish (Windows-1254)"},
	{"windows-1255", "Hebrew (Windows-1255)"},
	{"windows-1256", "Arabic (Windows-1256)"},
	{"windows-1257", "Baltic (Windows-1257)"},
	{"windows-1258", "Vietnamese (Windows-1258)"},
	{"shift_jis", "Japanese (Shift JIS)"},
	{"euc-kr", "Korean (EUC-KR)"},
	{"gb18030", "Simplified Chinese (GB18030)"},
	{"big5", "Traditional Chinese (Big5)"},
}

var lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// decodeText returns content as text with "\n" line endings and no byte-order mark.
func decodeText(content []byte, encodingName string) (string, error) {
	index := slices.IndexFunc(Encodings, func(encoding Encoding) bool { return encoding.Name == encodingName })
	encoding, err := htmlindex.Get(encodingName)
	if index < 0 || err != nil {
		return "", apperror.NewValidation("encoding", "That encoding isn't one that Tallyvan reads.")
	}
	decodedContent, err := encoding.NewDecoder().Bytes(content)
	text := lineEndingReplacer.Replace(strings.TrimPrefix(string(decodedContent), "\ufeff"))

	// Decoders replace invalid bytes with U+FFFD, which a valid UTF-8 file may also hold.
	isInvalid := strings.ContainsRune(text, utf8.RuneError) && (encodingName != DefaultEncoding || !utf8.Valid(content))
	if err != nil || isInvalid || strings.ContainsRune(text, 0) {
		return "", apperror.NewValidation("encoding", "This file isn't "+Encodings[index].Label+" text. "+
			"Choose the encoding it was saved in, or save it again as CSV UTF-8.")
	}
	return text, nil
}
