package pdf

import "strings"

func (l *layout) drawLetterhead() {
	const logoWidth, logoHeight, logoGap, minTitleWidth = 120, 72, 14, 110
	businessX, logoBottom := pageMargin, l.y
	if l.document.Logo != nil {
		bounds := l.drawImage(l.document.Logo, pageMargin, l.y, logoWidth, logoHeight)
		businessX += bounds.W + logoGap
		logoBottom += bounds.H
	}
	title := l.shapeText(l.document.Heading, titleStyle)
	businessWidth := l.getRightEdge() - max(title.measureWidth(), minTitleWidth) - columnGap - businessX
	businessBottom := l.drawTextBlock(l.wrapParty(l.document.Business, businessStyle, businessWidth), businessX, l.y)

	l.drawTextRightAligned(title, l.getRightEdge(), l.y)
	l.y += titleStyle.lineHeight
	l.drawTextRightAligned(l.shapeText(l.document.Number, numberStyle), l.getRightEdge(), l.y)
	l.y += numberStyle.lineHeight
	l.drawStatus()
	l.y = max(l.y, businessBottom, logoBottom) + blockGap
}

func (l *layout) drawStatus() {
	const height, padding, gap = 22.0, 12, 6
	status := l.document.Status
	if status.Text == "" {
		return
	}
	label := l.shapeText(status.Text, textStyle{semiBoldFamily, strongStyle.size, height, badgeTextColour[status.Tone]})
	width := label.measureWidth() + 2*padding
	l.y += gap
	l.fillRectangle(l.getRightEdge()-width, l.y, width, height, height/2, badgeFillColour[status.Tone])
	l.drawTextRightAligned(label, l.getRightEdge()-padding, l.y)
	l.y += height
}

// wrapParty joins the details with commas when they have too many lines for a block that is never split over pages.
func (l *layout) wrapParty(party Party, nameStyle textStyle, width float64) []textLine {
	const maxDetailLineCount = 10
	details := strings.Join(party.Details, "\n")
	if strings.Count(details, "\n") >= maxDetailLineCount {
		details = strings.Join(strings.FieldsFunc(details, func(character rune) bool { return character == '\n' }), ", ")
	}
	lines := l.wrapText(party.Label, labelStyle, width)
	lines = append(lines, l.wrapText(party.Name, nameStyle, width)...)
	return append(lines, l.wrapText(details, mutedStyle, width)...)
}

func (l *layout) drawParties() {
	columnWidth := (l.getContentWidth() - columnGap) / 2
	columns := make([][]textLine, len(l.document.Parties))
	var height float64
	for index, party := range l.document.Parties {
		columns[index] = l.wrapParty(party, strongStyle, columnWidth)
		height = max(height, measureHeight(columns[index]))
	}
	l.reserveHeight(height)
	for index, column := range columns {
		l.drawTextBlock(column, pageMargin+float64(index)*(columnWidth+columnGap), l.y)
	}
	l.y += height + blockGap
}

func (l *layout) drawSummary() {
	const height, padding, radius, dateWidth, amountWidth = 58.0, 16, 8, 126, 220
	l.reserveHeight(height)
	l.fillRectangle(pageMargin, l.y, l.getContentWidth(), height, radius, summaryColour)
	labelY := l.y + (height-labelStyle.lineHeight-amountStyle.lineHeight)/2
	valueY := labelY + labelStyle.lineHeight

	dateStyle := strongStyle
	dateStyle.lineHeight = amountStyle.lineHeight
	for index, date := range l.document.Dates {
		x := pageMargin + padding + float64(index)*dateWidth
		l.drawText(l.shapeText(date.Label, labelStyle), x, labelY)
		l.drawText(l.shapeText(date.Value, dateStyle), x, valueY)
	}
	right := l.getRightEdge() - padding
	l.drawTextRightAligned(l.shapeText(l.document.Amount.Label, labelStyle), right, labelY)
	l.drawTextRightAligned(l.fitText(l.document.Amount.Value, amountStyle, amountWidth), right, valueY)
	l.y += height + blockGap
}
