package seed

import (
	"bytes"
	"embed"
	"fmt"
	"image"
	"image/jpeg"
	"text/template"

	"github.com/fyne-io/oksvg"
	"github.com/srwiley/rasterx"
)

const (
	illustrationWidth   = 800
	illustrationHeight  = 600
	illustrationQuality = 90
)

//go:embed illustrations/*.svg
var illustrationFiles embed.FS

// Each template draws a problem, or the same scene after the work if IsFixed is set.
var illustrationTemplates = template.Must(template.ParseFS(illustrationFiles, "illustrations/*.svg"))

// renderIllustration returns the template fileName as a JPEG image.
func renderIllustration(fileName string, isFixed bool) ([]byte, error) {
	var source bytes.Buffer
	err := illustrationTemplates.ExecuteTemplate(&source, fileName, struct{ IsFixed bool }{isFixed})
	if err != nil {
		return nil, fmt.Errorf("execute template %s: %w", fileName, err)
	}
	drawing, err := oksvg.ReadIconStream(&source, oksvg.StrictErrorMode)
	if err != nil {
		return nil, fmt.Errorf("parse %s: %w", fileName, err)
	}
	canvas := image.NewRGBA(image.Rect(0, 0, illustrationWidth, illustrationHeight))
	scanner := rasterx.NewScannerGV(illustrationWidth, illustrationHeight, canvas, canvas.Bounds())
	drawing.SetTarget(0, 0, illustrationWidth, illustrationHeight)
	for index := range drawing.SVGPaths { // SetTarget scales coordinates but not stroke widths.
		drawing.SVGPaths[index].LineWidth *= illustrationWidth / drawing.ViewBox.W
	}
	drawing.Draw(rasterx.NewDasher(illustrationWidth, illustrationHeight, scanner), 1)

	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, canvas, &jpeg.Options{Quality: illustrationQuality}); err != nil {
		return nil, fmt.Errorf("encode %s: %w", fileName, err)
	}
	return encoded.Bytes(), nil
}
