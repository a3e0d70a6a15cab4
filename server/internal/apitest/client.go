package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// An idle connection would delay the server's graceful shutdown.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}

// JSON is a request body.
type JSON = map[string]any

// Client calls the API as one member, or as a guest if Token is empty.
type Client struct {
	Server *Server
	ID     uuid.UUID
	Email  string
	Token  string
}

// Get sends a GET request.
func (client *Client) Get(path string) *Response {
	return client.SendJSON(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (client *Client) Post(path string, body any) *Response {
	return client.SendJSON(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (client *Client) Put(path string, body any) *Response {
	return client.SendJSON(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (client *Client) Patch(path string, body any) *Response {
	return client.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (client *Client) Delete(path string) *Response {
	return client.SendJSON(http.MethodDelete, path, nil)
}

// SendJSON sends body as JSON, or no body if it is nil.
func (client *Client) SendJSON(method, path string, body any) *Response {
	if body == nil {
		return client.SendBytes(method, path, nil, nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(client.Server.T, err)
	return client.SendBytes(method, path, http.Header{"Content-Type": {"application/json"}}, encoded)
}

// SendBytes sends a request with the given headers and body.
func (client *Client) SendBytes(method, path string, header http.Header, body []byte) *Response {
	t := client.Server.T
	request, err := http.NewRequestWithContext(t.Context(), method, client.Server.URL+path, bytes.NewReader(body))
	require.NoError(t, err)
	if header != nil {
		request.Header = header.Clone()
	}
	if client.Token != "" {
		request.Header.Set("Authorization", "Bearer "+client.Token)
	}
	received, err := httpClient.Do(request)
	require.NoError(t, err)
	responseBody, err := io.ReadAll(received.Body)
	require.NoError(t, err)
	require.NoError(t, received.Body.Close())

	response := &Response{t: t, Status: received.StatusCode, Header: received.Header, Body: responseBody}
	validateResponse(request, response)
	return response
}
