package photo

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"io"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/semaphore"

	"tallyvan/internal/apperror"
)

const (
	// A small file can declare a huge image, so the pixel count is checked before decoding.
	maxPixelCount    = 25_000_000
	thumbnailSide    = 400
	thumbnailQuality = 80
)

var (
	errNotAnImage       = apperror.NewValidation("file", "That file isn't a JPEG or PNG photo.")
	errTooManyPixels    = apperror.NewValidation("file", "A photo can have at most 25 megapixels.")
	contentTypeByFormat = map[string]string{"jpeg": "image/jpeg", "png": "image/png"}
	// decodingPixels bounds the memory of all the images that the process is decoding.
	decodingPixels = semaphore.NewWeighted(maxPixelCount)
)

// inspectedImage has the dimensions of the upright image.
type inspectedImage struct {
	contentType   string
	width, height int32
	thumbnail     bytes.Buffer
}

// inspectImage determines the type from the content, and decodes the whole image so that a damaged one is refused.
func inspectImage(ctx context.Context, file io.ReadSeeker) (*inspectedImage, error) {
	header, format, err := image.DecodeConfig(file)
	contentType, isSupported := contentTypeByFormat[format]
	pixelCount := int64(header.Width) * int64(header.Height)
	if err != nil || !isSupported || pixelCount == 0 {
		return nil, errNotAnImage
	}
	if pixelCount > maxPixelCount {
		return nil, errTooManyPixels
	}
	if _, err := file.Seek(0, io.SeekStart); err != nil {
		return nil, fmt.Errorf("rewind photo: %w", err)
	}
	if err := decodingPixels.Acquire(ctx, pixelCount); err != nil {
		return nil, fmt.Errorf("wait to decode photo: %w", err)
	}
	defer decodingPixels.Release(pixelCount)

	upright, err := imaging.Decode(file, imaging.AutoOrientation(true))
	if err != nil {
		return nil, errNotAnImage
	}
	size := upright.Bounds().Size()
	result := &inspectedImage{contentType: contentType, width: int32(size.X), height: int32(size.Y)} //nolint:gosec // Below maxPixelCount.
	if err := imaging.Encode(&result.thumbnail, buildThumbnail(upright), imaging.JPEG, imaging.JPEGQuality(thumbnailQuality)); err != nil {
		return nil, fmt.Errorf("encode thumbnail: %w", err)
	}
	return result, nil
}

// buildThumbnail draws a transparent image on white, because JPEG would show transparency as black.
func buildThumbnail(source image.Image) image.Image {
	size := source.Bounds().Size()
	longestSide := max(size.X, size.Y, thumbnailSide)
	width, height := max(1, size.X*thumbnailSide/longestSide), max(1, size.Y*thumbnailSide/longestSide)
	thumbnail := imaging.Resize(source, width, height, imaging.Box)
	if thumbnail.Opaque() {
		return thumbnail
	}
	return imaging.Overlay(imaging.New(width, height, color.White), thumbnail, image.Point{}, 1)
}
