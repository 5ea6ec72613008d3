package webpage

import (
	"crypto/sha256"
	"embed"
	"fmt"
	"io/fs"
	"net/http"
	"sync"
)

//go:embed static
var staticFiles embed.FS

// getStaticVersion returns a digest of all static files, which lets browsers cache them until the next upgrade.
var getStaticVersion = sync.OnceValues(func() (string, error) {
	digest := sha256.New()
	err := fs.WalkDir(staticFiles, ".", func(filePath string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		content, err := staticFiles.ReadFile(filePath)
		digest.Write(content)
		return err
	})
	return fmt.Sprintf("%.6x", digest.Sum(nil)), err
})

func getStaticURL(fileName string) (string, error) {
	version, err := getStaticVersion()
	return "/static/" + fileName + "?v=" + version, err
}

// StaticPattern is the route that ServeStatic expects.
const StaticPattern = "GET /static/{name}"

// ServeStatic serves the stylesheets, scripts and icons.
func ServeStatic(w http.ResponseWriter, r *http.Request) {
	// During a rolling upgrade, an old instance must not have its file cached under the new version.
	if version, err := getStaticVersion(); err == nil && r.URL.Query().Get("v") == version {
		w.Header().Set("Cache-Control", "public, max-age=31536000, immutable")
	}
	http.ServeFileFS(w, r, staticFiles, "static/"+r.PathValue("name")) //nolint:gosec // The file system holds only public, embedded files.
}
