package imports_test

import (
	"bytes"
	"encoding/json"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/services/imports"
)

// newFeature returns a point in Sagres.
func newFeature(id string, tags apitest.JSON) apitest.JSON {
	geometry := apitest.JSON{"type": "Point", "coordinates": []float64{-8.95, 37.01}}
	return apitest.JSON{"type": "Feature", "id": id, "geometry": geometry, "properties": tags}
}

func newSite(id string, tags apitest.JSON) apitest.JSON {
	return newFeature(id, lo.Assign(apitest.JSON{"tourism": "caravan_site"}, tags))
}

func setGeometry(feature apitest.JSON, geometryType, coordinates string) apitest.JSON {
	return lo.Assign(feature, apitest.JSON{"geometry": apitest.JSON{"type": geometryType, "coordinates": json.RawMessage(coordinates)}})
}

func encodeCollection(features ...apitest.JSON) []byte {
	return lo.Must(json.Marshal(apitest.JSON{"type": "FeatureCollection", "features": features}))
}

func importFeatures(server *apitest.Server, dataset imports.Dataset, features ...apitest.JSON) imports.Summary {
	return importDocument(server, dataset, encodeCollection(features...))
}

func importDocument(server *apitest.Server, dataset imports.Dataset, document []byte) imports.Summary {
	summary, err := dataset.Import(server.T.Context(), server.DB, bytes.NewReader(document))
	require.NoError(server.T, err)
	return summary
}

func listPlaces(client *apitest.Client) []api.Place {
	return apitest.DecodeBody[api.PlaceList](client.Get("/places/details?bbox=-9,37,-8,38")).Items
}
