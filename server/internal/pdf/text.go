package pdf

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const missingGlyphMark = '□'

type glyphKey struct {
	family    string
	character rune
}

// glyph is a character with the font that has it. width is for a font size of 1.
type glyph struct {
	family    string
	character rune
	width     float64
}

// textLine is one line of text, ready to draw.
type textLine struct {
	glyphs []glyph
	style  textStyle
}

func (line textLine) measureWidth() float64 {
	var width float64
	for _, glyph := range line.glyphs {
		width += glyph.width
	}
	return width * line.style.size
}

func measureHeight(lines []textLine) float64 {
	var height float64
	for _, line := range lines {
		height += line.style.lineHeight
	}
	return height
}

func (c *canvas) hasGlyph(family string, character rune) bool {
	c.selectFont(family, 1)
	isPresent, err := c.output.IsCurrFontContainGlyph(character)
	c.recordError(err)
	return isPresent
}

// resolveGlyph looks for character in family, then in the fallback font, and otherwise returns missingGlyphMark.
func (c *canvas) resolveGlyph(family string, character rune) glyph {
	key := glyphKey{family, character}
	if cached, isCached := c.glyphs[key]; isCached {
		return cached
	}
	resolved := glyph{family: family, character: character}
	switch {
	case c.hasGlyph(family, character):
	case c.renderer.fonts[fallbackFamily] != nil && c.hasGlyph(fallbackFamily, character):
		resolved.family = fallbackFamily
	default:
		c.missingRunes[character] = true
		resolved.character = missingGlyphMark
	}
	// gopdf scales an integer width in thousandths of the font size.
	const measuringSize = 1000
	c.selectFont(resolved.family, measuringSize)
	width, err := c.output.MeasureTextWidth(string(resolved.character))
	c.recordError(err)
	resolved.width = width / measuringSize
	c.glyphs[key] = resolved
	return resolved
}

// shapeText composes accents, because gopdf does not position combining marks, and drops invisible characters.
func (c *canvas) shapeText(text string, style textStyle) textLine {
	line := textLine{style: style}
	for _, character := range norm.NFC.String(text) {
		switch {
		case unicode.IsControl(character) && unicode.IsSpace(character):
			line.glyphs = append(line.glyphs, c.resolveGlyph(style.family, ' '))
		case !unicode.In(character, unicode.Cc, unicode.Cf, unicode.Variation_Selector):
			line.glyphs = append(line.glyphs, c.resolveGlyph(style.family, character))
		}
	}
	return line
}

// fitText shapes text as one line, in a smaller size if it is wider than maxWidth.
func (c *canvas) fitText(text string, style textStyle, maxWidth float64) textLine {
	line := c.shapeText(text, style)
	if width := line.measureWidth(); width > maxWidth {
		line.style.size *= maxWidth / width
	}
	return line
}

// wrapText breaks text at newlines and spaces, and inside a word that is wider than maxWidth.
func (c *canvas) wrapText(text string, style textStyle, maxWidth float64) []textLine {
	var lines []textLine
	for paragraph := range strings.Lines(strings.TrimSpace(text)) {
		glyphs := c.shapeText(strings.TrimSpace(paragraph), style).glyphs
		for {
			breakIndex := findLineBreak(glyphs, maxWidth/style.size)
			lines = append(lines, textLine{glyphs[:breakIndex], style})
			if glyphs = glyphs[breakIndex:]; len(glyphs) == 0 {
				break
			}
		}
	}
	return lines
}

// findLineBreak returns the number of glyphs on the first line, including its trailing space.
func findLineBreak(glyphs []glyph, maxWidth float64) int {
	var width float64
	wordStartIndex := 0
	for index, glyph := range glyphs {
		width += glyph.width
		switch {
		case glyph.character == ' ':
			wordStartIndex = index + 1
		case width > maxWidth && wordStartIndex > 0:
			return wordStartIndex
		case width > maxWidth:
			return max(index, 1)
		}
	}
	return len(glyphs)
}

// drawText draws line with the top left corner of its line box at (x, y).
func (c *canvas) drawText(line textLine, x, y float64) {
	const capHeightRatio = 0.727
	style := line.style
	c.output.SetXY(x, y+(style.lineHeight+capHeightRatio*style.size)/2)
	c.output.SetTextColor(style.colour.red, style.colour.green, style.colour.blue)
	var run strings.Builder
	for index, glyph := range line.glyphs {
		run.WriteRune(glyph.character)
		if index == len(line.glyphs)-1 || line.glyphs[index+1].family != glyph.family {
			c.selectFont(glyph.family, style.size)
			c.recordError(c.output.Text(run.String()))
			run.Reset()
		}
	}
}

func (c *canvas) drawTextRightAligned(line textLine, right, y float64) {
	c.drawText(line, right-line.measureWidth(), y)
}

// drawTextBlock draws lines below each other and returns the y coordinate below the last one.
func (c *canvas) drawTextBlock(lines []textLine, x, y float64) float64 {
	for _, line := range lines {
		c.drawText(line, x, y)
		y += line.style.lineHeight
	}
	return y
}
