package pdf

import (
	"bytes"
	"fmt"
	"image/png"

	"github.com/signintech/gopdf"
)

// canvas wraps gopdf. It keeps the first error in err, so that layout code needs no check after each call.
type canvas struct {
	renderer     *Renderer
	output       *gopdf.GoPdf
	pageSize     gopdf.Rect
	addedFonts   map[string]bool
	glyphs       map[glyphKey]glyph
	missingRunes map[rune]bool
	err          error
}

func newCanvas(renderer *Renderer, pageSize gopdf.Rect) *canvas {
	output := &gopdf.GoPdf{}
	output.Start(gopdf.Config{PageSize: pageSize})
	return &canvas{
		renderer:     renderer,
		output:       output,
		pageSize:     pageSize,
		addedFonts:   map[string]bool{},
		glyphs:       map[glyphKey]glyph{},
		missingRunes: map[rune]bool{},
	}
}

func (c *canvas) recordError(err error) {
	if c.err == nil {
		c.err = err
	}
}

// selectFont adds family on first use, so that a document embeds the fallback font only when it needs it.
func (c *canvas) selectFont(family string, size float64) {
	if !c.addedFonts[family] {
		c.addedFonts[family] = true
		c.recordError(c.output.AddTTFFontFromFontContainer(family, c.renderer.fonts[family]))
	}
	c.recordError(c.output.SetFont(family, "", size))
}

func (c *canvas) setStroke(stroke colour, width float64) {
	c.output.SetStrokeColor(stroke.red, stroke.green, stroke.blue)
	c.output.SetLineWidth(width)
}

func (c *canvas) drawRule(left, right, y float64, stroke colour) {
	c.setStroke(stroke, 0.6)
	c.output.Line(left, y, right, y)
}

func (c *canvas) fillRectangle(x, y, width, height, radius float64, fill colour) {
	const cornerPointCount = 8
	c.output.SetFillColor(fill.red, fill.green, fill.blue)
	c.recordError(c.output.Rectangle(x, y, x+width, y+height, "F", radius, cornerPointCount))
}

// drawImage scales a PNG to fit maxWidth and maxHeight, and returns the size that it took.
func (c *canvas) drawImage(content []byte, x, y, maxWidth, maxHeight float64) gopdf.Rect {
	size, err := png.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		c.recordError(fmt.Errorf("read image size: %w", err))
		return gopdf.Rect{}
	}
	holder, err := gopdf.ImageHolderByBytes(content)
	if err != nil {
		c.recordError(fmt.Errorf("load image: %w", err))
		return gopdf.Rect{}
	}
	scale := min(maxWidth/float64(size.Width), maxHeight/float64(size.Height))
	bounds := gopdf.Rect{W: float64(size.Width) * scale, H: float64(size.Height) * scale}
	c.recordError(c.output.ImageByHolder(holder, x, y, &bounds))
	return bounds
}
