package pdf

type colour struct{ red, green, blue uint8 }

var (
	brandColour     = colour{0x08, 0x5c, 0xa7}
	textColour      = colour{0x12, 0x18, 0x20}
	mutedColour     = colour{0x56, 0x60, 0x6e}
	borderColour    = colour{0xdd, 0xe1, 0xea}
	summaryColour   = colour{0xf1, 0xf5, 0xfb}
	badgeTextColour = map[Tone]colour{
		ToneNeutral: mutedColour,
		ToneSuccess: {0x11, 0x67, 0x2b},
		ToneWarning: {0x8a, 0x4b, 0x00},
		ToneDanger:  {0xb3, 0x26, 0x1e},
	}
	badgeFillColour = map[Tone]colour{
		ToneNeutral: {0xe6, 0xe9, 0xef},
		ToneSuccess: {0xdf, 0xf4, 0xe4},
		ToneWarning: {0xff, 0xf0, 0xd6},
		ToneDanger:  {0xfd, 0xe7, 0xe5},
	}
)

// textStyle has its size and lineHeight in points.
type textStyle struct {
	family     string
	size       float64
	lineHeight float64
	colour     colour
}

var (
	titleStyle    = textStyle{semiBoldFamily, 24, 30, brandColour}
	amountStyle   = textStyle{semiBoldFamily, 18, 22, brandColour}
	businessStyle = textStyle{semiBoldFamily, 14, 20, textColour}
	numberStyle   = textStyle{regularFamily, 12, 18, mutedColour}
	strongStyle   = textStyle{semiBoldFamily, 10.5, 15, textColour}
	bodyStyle     = textStyle{regularFamily, 10, 14.5, textColour}
	mutedStyle    = textStyle{regularFamily, 10, 14.5, mutedColour}
	labelStyle    = textStyle{semiBoldFamily, 8.5, 14, mutedColour}
	captionStyle  = textStyle{regularFamily, 8.5, 12, mutedColour}
)
