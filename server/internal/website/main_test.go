package website_test

import (
	"testing"

	"tallyvan/internal/dbtest"
)

func TestMain(m *testing.M) { dbtest.Main(m) }
