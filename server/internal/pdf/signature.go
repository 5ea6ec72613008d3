package pdf

import (
	"errors"
	"regexp"
	"strconv"
	"strings"
)

// The coordinate space of a signature path.
const (
	signatureWidth  = 600.0
	signatureHeight = 240.0
)

const signatureCommand = `([ML])\s*(-?\d{1,4}(?:\.\d{1,20})?)[\s,]+(-?\d{1,4}(?:\.\d{1,20})?)\s*`

var (
	signatureCommandPattern = regexp.MustCompile(signatureCommand)
	signaturePathPattern    = regexp.MustCompile(`^(?:` + signatureCommand + `)+$`)
)

// IsValidSignaturePath reports whether path is SVG path data that consists of absolute M and L commands.
func IsValidSignaturePath(path string) bool {
	return strings.HasPrefix(path, "M") && signaturePathPattern.MatchString(path)
}

func (l *layout) drawSignature() {
	const scale, ruleWidth, ruleGap = 0.3, 240, 4
	signature := l.document.Signature
	if signature == nil {
		return
	}
	caption := l.wrapParty(Party{Name: signature.Name, Details: []string{signature.Caption}}, strongStyle, l.getContentWidth())
	if signature.Path == "" {
		l.drawHeading("Approved by", measureHeight(caption))
	} else {
		l.drawHeading("Approved by", signatureHeight*scale+ruleGap+measureHeight(caption))
		l.drawSignaturePath(signature.Path, scale)
		l.y += signatureHeight * scale
		l.drawRule(pageMargin, pageMargin+ruleWidth, l.y, mutedColour)
		l.y += ruleGap
	}
	l.y = l.drawTextBlock(caption, pageMargin, l.y)
}

func (l *layout) drawSignaturePath(path string, scale float64) {
	l.setStroke(textColour, 1.1)
	var previousX, previousY float64
	for _, command := range signatureCommandPattern.FindAllStringSubmatch(path, -1) {
		pathX, xErr := strconv.ParseFloat(command[2], 64)
		pathY, yErr := strconv.ParseFloat(command[3], 64)
		l.recordError(errors.Join(xErr, yErr))
		x := pageMargin + scale*min(max(pathX, 0), signatureWidth)
		y := l.y + scale*min(max(pathY, 0), signatureHeight)
		if command[1] == "L" {
			l.output.Line(previousX, previousY, x, y)
		}
		previousX, previousY = x, y
	}
}
