package demo

import (
	"bytes"
	"embed"
	"fmt"

	"github.com/samber/lo"
	"go.yaml.in/yaml/v3"
)

//go:embed data images
var files embed.FS

// mustLoadData decodes data/<name>.yaml and rejects keys that Content lacks.
func mustLoadData[Content any](name string) Content {
	decoder := yaml.NewDecoder(bytes.NewReader(lo.Must(files.ReadFile("data/" + name + ".yaml"))))
	decoder.KnownFields(true)
	var content Content
	if err := decoder.Decode(&content); err != nil {
		panic(fmt.Errorf("decode data/%s.yaml: %w", name, err))
	}
	return content
}
