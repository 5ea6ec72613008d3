// Package webpage holds what all HTML pages share: the layout, form fields, static files and security headers.
package webpage

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"io/fs"
	"log/slog"
	"net/http"
	"path"
	"strings"
)

//go:embed templates/*.html
var templateFiles embed.FS

var baseTemplate = template.Must(template.New("").
	Funcs(template.FuncMap{"getStaticURL": getStaticURL, "makeMap": makeMap, "renderOptions": renderOptions}).
	ParseFS(templateFiles, "templates/layout.html", "templates/fields.html"))

var errorTemplates = MustParse(templateFiles, "templates/error.html", nil)

// Templates maps the file name of a page to its template.
type Templates map[string]*template.Template

// MustParse combines each file that matches pattern with the layout. A page defines the templates "title" and "body".
// A file whose name starts with an underscore is a partial, available to every page. functions may be nil.
func MustParse(files fs.FS, pattern string, functions template.FuncMap) Templates {
	filePaths, err := fs.Glob(files, pattern)
	if err != nil {
		panic(fmt.Errorf("match template pattern %q: %w", pattern, err))
	}
	sharedTemplate := template.Must(baseTemplate.Clone()).Funcs(functions)
	var pagePaths []string
	for _, filePath := range filePaths {
		if strings.HasPrefix(path.Base(filePath), "_") {
			template.Must(sharedTemplate.ParseFS(files, filePath))
		} else {
			pagePaths = append(pagePaths, filePath)
		}
	}
	templates := Templates{}
	for _, pagePath := range pagePaths {
		templates[path.Base(pagePath)] = template.Must(template.Must(sharedTemplate.Clone()).ParseFS(files, pagePath))
	}
	return templates
}

// Render writes the page pageName. It buffers the output, so a template error never produces a partial page.
func (templates Templates) Render(w http.ResponseWriter, statusCode int, pageName string, data any) {
	var body bytes.Buffer
	if err := templates[pageName].ExecuteTemplate(&body, "layout", data); err != nil {
		slog.Error("render page", "page", pageName, "error", err)
		http.Error(w, http.StatusText(http.StatusInternalServerError), http.StatusInternalServerError)
		return
	}
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.WriteHeader(statusCode)
	_, _ = body.WriteTo(w)
}

// ErrorPage is a page that explains why a request failed. The link is optional.
type ErrorPage struct {
	Title    string
	Message  string
	LinkURL  string
	LinkText string
}

// RenderError writes page with statusCode.
func RenderError(w http.ResponseWriter, statusCode int, page ErrorPage) {
	errorTemplates.Render(w, statusCode, "error.html", page)
}

// makeMap builds the named arguments of a partial from alternating keys and values.
func makeMap(keysAndValues ...any) (map[string]any, error) {
	if len(keysAndValues)%2 != 0 {
		return nil, fmt.Errorf("makeMap needs an even argument count, got %d", len(keysAndValues))
	}
	result := map[string]any{}
	for index := 0; index < len(keysAndValues); index += 2 {
		result[fmt.Sprint(keysAndValues[index])] = keysAndValues[index+1]
	}
	return result, nil
}
