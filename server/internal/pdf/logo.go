package pdf

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	"image/png"
	"io"

	"github.com/disintegration/imaging"
)

const (
	logoMaxSide       = 512
	logoMaxPixelCount = 25_000_000
)

// ErrInvalidLogo means that the input is not a PNG or JPEG image of at most 25 megapixels.
var ErrInvalidLogo = errors.New("logo must be a PNG or JPEG image of at most 25 megapixels")

// NormaliseLogo re-encodes an image as an 8-bit, non-interlaced PNG of at most 512 pixels a side,
// because gopdf rejects other PNG variants. The caller limits the size of source.
func NormaliseLogo(source io.Reader) ([]byte, error) {
	content, err := io.ReadAll(source)
	if err != nil {
		return nil, fmt.Errorf("read logo: %w", err)
	}
	size, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrInvalidLogo, err)
	}
	if pixelCount := size.Width * size.Height; (format != "png" && format != "jpeg") || pixelCount == 0 || pixelCount > logoMaxPixelCount {
		return nil, fmt.Errorf("%w: got %s of %d x %d pixels", ErrInvalidLogo, format, size.Width, size.Height)
	}
	decoded, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrInvalidLogo, err)
	}
	var encoded bytes.Buffer
	if err := png.Encode(&encoded, imaging.Fit(decoded, logoMaxSide, logoMaxSide, imaging.Lanczos)); err != nil {
		return nil, fmt.Errorf("encode logo: %w", err)
	}
	return encoded.Bytes(), nil
}
