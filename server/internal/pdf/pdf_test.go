package pdf_test

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/gif"
	"image/png"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"

	"tallyvan/internal/pdf"
	"tallyvan/internal/pdf/pdftest"
)

const fallbackFontPath = "testdata/DroidSansFallback-subset.ttf"

func buildDocument(clientName string, lineCount int) pdf.Document {
	document := pdf.Document{
		Heading:  "Invoice",
		Number:   "INV-0042",
		Country:  "US",
		Business: pdf.Party{Name: "Northside Heating", Details: []string{"12 Mill Road"}},
		Parties:  []pdf.Party{{Label: "Bill to", Name: clientName}},
		Amount:   pdf.Row{Label: "Balance due", Value: "$110.00"},
		Totals:   []pdf.Row{{Label: "Total", Value: "$110.00", IsEmphasised: true}},
	}
	for index := range lineCount {
		document.Lines = append(document.Lines, pdf.Line{
			Description: fmt.Sprintf("Part %03d: replace the flame sensor and test the ignition sequence", index),
			Quantity:    "2", UnitPrice: "$45.00", Amount: "$90.00",
		})
	}
	return document
}

func renderDocument(t *testing.T, fontPath string, document pdf.Document) pdf.File {
	t.Helper()
	renderer, err := pdf.NewRenderer(fontPath)
	require.NoError(t, err)
	file, err := renderer.Render(document)
	require.NoError(t, err)
	return file
}

func TestUnicodeNamesCanBeCopied(t *testing.T) {
	for _, name := range []string{"Trần Thị Hường", norm.NFD.String("Trần Thị Hường"), "Олена Коваль"} {
		file := renderDocument(t, "", buildDocument(name, 1))

		assert.Contains(t, pdftest.ExtractText(t, file.Content), norm.NFC.String(name))
		assert.Zero(t, file.MissingGlyphCount)
	}
}

func TestMissingGlyphUsesFallbackFont(t *testing.T) {
	file := renderDocument(t, fallbackFontPath, buildDocument("Ms 王秀英", 1))

	assert.Contains(t, pdftest.ExtractText(t, file.Content), "Ms 王秀英")
	assert.Zero(t, file.MissingGlyphCount)
}

func TestMissingGlyphWithoutFallbackFontIsMarkedAndCounted(t *testing.T) {
	file := renderDocument(t, "", buildDocument("王秀英", 1))

	assert.Contains(t, pdftest.ExtractText(t, file.Content), "Bill to □□□")
	assert.Equal(t, 3, file.MissingGlyphCount)
}

func TestInvisibleCharactersAreNotMissingGlyphs(t *testing.T) {
	file := renderDocument(t, "", buildDocument("Dana\tRe\u200dyes\ufe0f\x07", 1))

	assert.Contains(t, pdftest.ExtractText(t, file.Content), "Dana Reyes")
	assert.Zero(t, file.MissingGlyphCount)
}

func TestInvalidFallbackFontIsAnError(t *testing.T) {
	_, err := pdf.NewRenderer("fonts/OFL.txt")

	assert.ErrorContains(t, err, "fonts/OFL.txt")
}

func TestLinesContinueOverPagesWithRepeatedHeadings(t *testing.T) {
	text := pdftest.ExtractText(t, renderDocument(t, "", buildDocument("Dana Reyes", 200)).Content)

	assert.Equal(t, 200, strings.Count(text, "$90.00"))
	assert.Equal(t, 14, strings.Count(text, "Description Qty Unit price Amount"))
	assert.Contains(t, text, "Page 14 of 14")
}

func TestLongTextStaysOnThePages(t *testing.T) {
	document := buildDocument(strings.Repeat("W", 200), 1)
	document.Parties[0].Details = []string{strings.Repeat("Z\n", 100)}
	document.Sections = []pdf.Section{{Heading: "Message", Text: strings.Repeat("X", 5000) + strings.Repeat("\nY", 200)}}

	text := pdftest.ExtractText(t, renderDocument(t, "", document).Content)

	// pdftotext omits text outside the page.
	for letter, expectedCount := range map[string]int{"W": 200, "Z": 100, "X": 5000, "Y": 200} {
		assert.Equal(t, expectedCount, strings.Count(text, letter), letter)
	}
}

func TestConcurrentRendersAreIdentical(t *testing.T) {
	renderer, err := pdf.NewRenderer(fallbackFontPath)
	require.NoError(t, err)
	document := buildDocument("王秀英", 3)
	expected := renderDocument(t, fallbackFontPath, document)

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() {
			file, err := renderer.Render(document)
			assert.NoError(t, err)
			assert.True(t, bytes.Equal(expected.Content, file.Content))
		})
	}
	group.Wait()
}

func TestPageSizeFollowsCountry(t *testing.T) {
	for country, expectedBox := range map[string]string{"US": "612.00 792.00", "CA": "612.00 792.00", "DE": "595.00 842.00"} {
		document := buildDocument("Dana Reyes", 1)
		document.Country = country

		assert.True(t, bytes.Contains(renderDocument(t, "", document).Content, []byte(expectedBox)), country)
	}
}

func TestIsValidSignaturePath(t *testing.T) {
	for path, expected := range map[string]bool{
		"M10 20L30.5 40 M 1,2 L 3,-4": true,
		"":                            false,
		"L10 20":                      false,
		"M10":                         false,
		"M10 20C1 2 3 4 5 6":          false,
		`M10 20"/><script>`:           false,
	} {
		assert.Equal(t, expected, pdf.IsValidSignaturePath(path), path)
	}
}

func TestSixteenBitLogoIsReducedAndPrintable(t *testing.T) {
	source := image.NewNRGBA64(image.Rect(0, 0, 1024, 256))
	source.Set(1, 1, color.NRGBA64{R: 0x1234, A: 0x8001})
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, source))

	logo, err := pdf.NormaliseLogo(&encoded)

	require.NoError(t, err)
	size, err := png.DecodeConfig(bytes.NewReader(logo))
	require.NoError(t, err)
	assert.Equal(t, [2]int{512, 128}, [2]int{size.Width, size.Height})
	document := buildDocument("Dana Reyes", 1)
	document.Logo = logo
	assert.True(t, bytes.Contains(renderDocument(t, "", document).Content, []byte("/Subtype /Image")))
}

func TestNormaliseLogoRejectsOtherInput(t *testing.T) {
	var gifImage, oversizedImage bytes.Buffer
	require.NoError(t, gif.Encode(&gifImage, image.NewGray(image.Rect(0, 0, 1, 1)), nil))
	require.NoError(t, png.Encode(&oversizedImage, image.NewPaletted(image.Rect(0, 0, 5001, 5000), color.Palette{color.Black})))

	for name, content := range map[string][]byte{"text": []byte("<svg/>"), "GIF": gifImage.Bytes(), "oversized": oversizedImage.Bytes()} {
		_, err := pdf.NormaliseLogo(bytes.NewReader(content))

		assert.ErrorIs(t, err, pdf.ErrInvalidLogo, name)
	}
}

func BenchmarkRender200Lines(b *testing.B) {
	renderer, err := pdf.NewRenderer("")
	require.NoError(b, err)
	document := buildDocument("Dana Reyes", 200)

	for b.Loop() {
		_, err := renderer.Render(document)
		require.NoError(b, err)
	}
}
