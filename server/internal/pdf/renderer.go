package pdf

import (
	_ "embed"
	"fmt"
	"slices"

	"github.com/signintech/gopdf"
)

const (
	regularFamily  = "Inter-Regular"
	semiBoldFamily = "Inter-SemiBold"
	fallbackFamily = "Fallback"
)

var (
	//go:embed fonts/Inter-Regular.ttf
	regularFont []byte
	//go:embed fonts/Inter-SemiBold.ttf
	semiBoldFont []byte
)

// letterCountries are the territories whose paper size is US Letter in the Unicode CLDR.
var letterCountries = []string{"BZ", "CA", "CL", "CO", "CR", "GT", "MX", "NI", "PA", "PH", "PR", "SV", "US", "VE"}

// Renderer holds the parsed fonts. It is safe for concurrent use.
type Renderer struct {
	fonts           gopdf.FontContainer
	hasFallbackFont bool
}

// File is a rendered document.
type File struct {
	Content []byte
	// MissingGlyphCount is the number of distinct characters that no font has, and that are printed as a box.
	MissingGlyphCount int
}

// NewRenderer parses the embedded fonts. fallbackFontPath is empty, or a TrueType file for characters that they lack.
func NewRenderer(fallbackFontPath string) (*Renderer, error) {
	renderer := &Renderer{hasFallbackFont: fallbackFontPath != ""}
	for family, data := range map[string][]byte{regularFamily: regularFont, semiBoldFamily: semiBoldFont} {
		if err := renderer.fonts.AddTTFFontData(family, data); err != nil {
			return nil, fmt.Errorf("parse font %s: %w", family, err)
		}
	}
	if renderer.hasFallbackFont {
		if err := renderer.fonts.AddTTFFont(fallbackFamily, fallbackFontPath); err != nil {
			return nil, fmt.Errorf("parse fallback font %s as TrueType: %w", fallbackFontPath, err)
		}
	}
	return renderer, nil
}

// Render lays document out over as many pages as it needs.
func (renderer *Renderer) Render(document Document) (File, error) {
	pageSize := *gopdf.PageSizeA4
	if slices.Contains(letterCountries, document.Country) {
		pageSize = *gopdf.PageSizeLetter
	}
	page := &layout{canvas: newCanvas(renderer, pageSize), document: document}
	page.drawDocument()
	if page.err != nil {
		return File{}, fmt.Errorf("lay out document %s: %w", document.Number, page.err)
	}
	page.output.SetInfo(gopdf.PdfInfo{
		Title:   document.Heading + " " + document.Number,
		Author:  document.Business.Name,
		Creator: "Tallyvan",
	})
	content, err := page.output.GetBytesPdfReturnErr()
	if err != nil {
		return File{}, fmt.Errorf("encode document %s: %w", document.Number, err)
	}
	return File{Content: content, MissingGlyphCount: len(page.missingRunes)}, nil
}
