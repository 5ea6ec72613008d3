package pdf

import "fmt"

// Lengths are in points.
const (
	pageMargin   = 48.0
	footerHeight = 64.0
	blockGap     = 22.0
	columnGap    = 24.0
)

// layout places the blocks of a document from top to bottom. y is the top of the next block.
type layout struct {
	*canvas
	document Document
	y        float64
}

func (l *layout) getRightEdge() float64 { return l.pageSize.W - pageMargin }

func (l *layout) getContentWidth() float64 { return l.pageSize.W - 2*pageMargin }

func (l *layout) drawDocument() {
	l.addPage()
	l.drawLetterhead()
	l.drawParties()
	l.drawSummary()
	l.drawLines()
	remainingSections := l.drawTotalsWithSections()
	l.drawPayments()
	l.drawSections(remainingSections)
	l.drawSignature()
	l.drawFooters()
}

func (l *layout) addPage() {
	const bandHeight = 6
	l.output.AddPage()
	l.fillRectangle(0, 0, l.pageSize.W, bandHeight, 0, brandColour)
	l.y = pageMargin
}

// reserveHeight starts a new page unless height fits on the current one, and reports whether it did.
func (l *layout) reserveHeight(height float64) bool {
	isPageFull := l.y+height > l.pageSize.H-footerHeight
	if isPageFull {
		l.addPage()
	}
	return isPageFull
}

// drawTotalsWithSections uses the space left of the totals, which keeps a usual invoice on one page.
// It returns the sections that did not fit there.
func (l *layout) drawTotalsWithSections() []Section {
	l.y += cellGap
	l.reserveHeight(float64(len(l.document.Totals)) * (totalsRowHeight + emphasisGap))
	sectionY, sections := l.y, l.document.Sections
	l.drawTotals()
	width := l.getContentWidth() - totalsWidth - columnGap
	for ; len(sections) > 0; sections = sections[1:] {
		lines := append(l.wrapText(sections[0].Heading, labelStyle, width), l.wrapText(sections[0].Text, bodyStyle, width)...)
		if sectionY+measureHeight(lines) > l.pageSize.H-footerHeight {
			break
		}
		sectionY = l.drawTextBlock(lines, pageMargin, sectionY) + cellGap
	}
	l.y = max(l.y, sectionY-cellGap)
	return sections
}

func (l *layout) drawSections(sections []Section) {
	for _, section := range sections {
		l.drawHeading(section.Heading, 2*bodyStyle.lineHeight)
		for _, line := range l.wrapText(section.Text, bodyStyle, l.getContentWidth()) {
			l.reserveHeight(line.style.lineHeight)
			l.drawText(line, pageMargin, l.y)
			l.y += line.style.lineHeight
		}
	}
}

// drawHeading starts a block, on a new page unless contentHeight fits below heading.
func (l *layout) drawHeading(heading string, contentHeight float64) {
	const headingGap = 14
	l.y += headingGap
	l.reserveHeight(labelStyle.lineHeight + contentHeight)
	l.drawText(l.shapeText(heading, labelStyle), pageMargin, l.y)
	l.y += labelStyle.lineHeight
}

func (l *layout) drawFooters() {
	const pageLabelWidth = 80
	pageCount := l.output.GetNumberOfPages()
	y := l.pageSize.H - footerHeight + blockGap
	title := fmt.Sprintf("%s · %s %s", l.document.Business.Name, l.document.Heading, l.document.Number)
	for pageNumber := 1; pageNumber <= pageCount; pageNumber++ {
		l.recordError(l.output.SetPage(pageNumber))
		l.drawText(l.fitText(title, captionStyle, l.getContentWidth()-pageLabelWidth), pageMargin, y)
		l.drawTextRightAligned(l.shapeText(fmt.Sprintf("Page %d of %d", pageNumber, pageCount), captionStyle), l.getRightEdge(), y)
	}
}
