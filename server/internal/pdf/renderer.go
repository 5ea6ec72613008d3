package pdf

import (
	_ "embed"
	"errors"
	"fmt"
	"slices"
	"sync"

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

var parseEmbeddedFonts = sync.OnceValues(func() (*gopdf.FontContainer, error) {
	fonts := &gopdf.FontContainer{}
	return fonts, errors.Join(fonts.AddTTFFontData(regularFamily, regularFont), fonts.AddTTFFontData(semiBoldFamily, semiBoldFont))
})

// Renderer holds the parsed fonts by family. It is safe for concurrent use.
type Renderer struct {
	fonts map[string]*gopdf.FontContainer
}

// File is a rendered document.
type File struct {
	Content []byte
	// MissingGlyphCount is the number of distinct characters that no font has, and that are printed as a box.
	MissingGlyphCount int
}

// NewRenderer parses the embedded fonts. fallbackFontPath is empty, or a TrueType file for characters that they lack.
func NewRenderer(fallbackFontPath string) (*Renderer, error) {
	embeddedFonts, err := parseEmbeddedFonts()
	if err != nil {
		return nil, fmt.Errorf("parse embedded fonts: %w", err)
	}
	fonts := map[string]*gopdf.FontContainer{regularFamily: embeddedFonts, semiBoldFamily: embeddedFonts}
	if fallbackFontPath != "" {
		fonts[fallbackFamily] = &gopdf.FontContainer{}
		if err := fonts[fallbackFamily].AddTTFFont(fallbackFamily, fallbackFontPath); err != nil {
			return nil, fmt.Errorf("parse fallback font %s as TrueType: %w", fallbackFontPath, err)
		}
	}
	return &Renderer{fonts: fonts}, nil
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
