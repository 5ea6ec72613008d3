package pdf

import "strings"

const (
	quantityWidth   = 56.0
	priceWidth      = 92.0
	cellGap         = 8.0
	rowPadding      = 7.0
	totalsWidth     = quantityWidth + 2*priceWidth
	totalsRowHeight = 19.0
	emphasisGap     = 4.0
)

func (l *layout) drawLines() {
	l.reserveHeight(4 * totalsRowHeight)
	l.drawColumnHeadings()
	descriptionWidth := l.getContentWidth() - totalsWidth - cellGap
	for _, line := range l.document.Lines {
		// A row is never split over pages, so newlines in a description become spaces.
		description := l.wrapText(strings.Join(strings.Fields(line.Description), " "), bodyStyle, descriptionWidth)
		description = append(description, l.wrapText(line.Note, captionStyle, descriptionWidth)...)
		height := measureHeight(description) + 2*rowPadding
		if l.reserveHeight(height) {
			l.drawColumnHeadings()
		}
		l.drawTextBlock(description, pageMargin, l.y+rowPadding)
		l.drawFigures(line, bodyStyle, l.y+rowPadding)
		l.y += height
		l.drawRule(pageMargin, l.getRightEdge(), l.y, borderColour)
	}
}

func (l *layout) drawColumnHeadings() {
	l.drawText(l.shapeText("Description", labelStyle), pageMargin, l.y)
	l.drawFigures(Line{Quantity: "Qty", UnitPrice: "Unit price", Amount: "Amount"}, labelStyle, l.y)
	l.y += totalsRowHeight
	l.drawRule(pageMargin, l.getRightEdge(), l.y, textColour)
}

func (l *layout) drawFigures(line Line, style textStyle, y float64) {
	right := l.getRightEdge()
	l.drawTextRightAligned(l.fitText(line.Quantity, style, quantityWidth), right-2*priceWidth, y)
	l.drawTextRightAligned(l.fitText(line.UnitPrice, style, priceWidth-cellGap), right-priceWidth, y)
	l.drawTextRightAligned(l.fitText(line.Amount, style, priceWidth-cellGap), right, y)
}

func (l *layout) drawTotals() {
	left := l.getRightEdge() - totalsWidth
	for _, row := range l.document.Totals {
		rowLabelStyle, valueStyle := mutedStyle, bodyStyle
		if row.IsEmphasised {
			rowLabelStyle, valueStyle = strongStyle, strongStyle
			l.drawRule(left, l.getRightEdge(), l.y, borderColour)
			l.y += emphasisGap
		}
		l.drawText(l.shapeText(row.Label, rowLabelStyle), left, l.y)
		l.drawTextRightAligned(l.fitText(row.Value, valueStyle, totalsWidth/2), l.getRightEdge(), l.y)
		l.y += totalsRowHeight
	}
}

func (l *layout) drawPayments() {
	if len(l.document.Payments) == 0 {
		return
	}
	l.drawHeading("Payments received", totalsRowHeight)
	for _, payment := range l.document.Payments {
		label := l.wrapText(strings.Join(strings.Fields(payment.Label), " "), bodyStyle, l.getContentWidth()-priceWidth)
		height := measureHeight(label) + rowPadding
		l.reserveHeight(height)
		l.drawTextBlock(label, pageMargin, l.y+rowPadding/2)
		l.drawFigures(Line{Amount: payment.Value}, bodyStyle, l.y+rowPadding/2)
		l.y += height
		l.drawRule(pageMargin, l.getRightEdge(), l.y, borderColour)
	}
}
