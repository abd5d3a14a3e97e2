package main

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/httpapi/openapitest"
	"machikoe/server/internal/postgres/postgrestest"
)

const (
	writerCount = 4
	// killAfterCount is the number of acknowledged writes after which the process is killed.
	killAfterCount = 12
)

var (
	hazardMapContent = "%PDF-1.4\n" + strings.Repeat("0123456789abcdef", 1<<14) + "\n%%EOF\n"
	publishRequest   = writeRequest{path: "/staff/broadcasts", contentType: "application/json", body: string(alertInput)}
	uploadRequest    = writeRequest{
		path:        "/staff/hazard-maps?kind=landslide",
		contentType: "multipart/form-data; boundary=boundary",
		body: "--boundary\r\nContent-Disposition: form-data; name=\"file\"; filename=\"map.pdf\"\r\n\r\n" +
			hazardMapContent + "\r\n--boundary--\r\n",
	}
)

type writeRequest struct {
	path, contentType, body string
}

// writeResult is one attempt. responseBody is nil unless the server acknowledged it.
type writeResult struct {
	idempotencyKey string
	responseBody   []byte
}

// send reports a failure through its result, because the server is expected to die.
func (w writeRequest) send(baseURL, authorization string) writeResult {
	result := writeResult{idempotencyKey: uuid.NewString()}
	request, err := http.NewRequest(http.MethodPost, baseURL+w.path, strings.NewReader(w.body))
	if err != nil {
		return result
	}
	request.Header = http.Header{
		"Authorization": {authorization}, "Content-Type": {w.contentType}, "Idempotency-Key": {result.idempotencyKey},
	}
	response, err := (&http.Client{Timeout: apptest.WaitTimeout}).Do(request)
	if err != nil {
		return result
	}
	defer response.Body.Close()
	if body, err := io.ReadAll(response.Body); err == nil && response.StatusCode == http.StatusCreated {
		result.responseBody = body
	}
	return result
}

// killDuringWrites repeats request concurrently, and sends SIGKILL while writes are in progress.
// It returns the acknowledged resources and the key of every attempt.
func killDuringWrites[T any](t *testing.T, server *serverProcess, request writeRequest) (acknowledged []T, keys []string) {
	t.Helper()
	authorization := server.signIn().GetHeader("Authorization")
	results := make(chan writeResult)
	var writers sync.WaitGroup
	for range writerCount {
		writers.Go(func() {
			for isRunning := true; isRunning; {
				result := request.send(server.url, authorization)
				results <- result
				isRunning = result.responseBody != nil
			}
		})
	}
	go func() {
		writers.Wait()
		close(results)
	}()

	for result := range results {
		keys = append(keys, result.idempotencyKey)
		if result.responseBody == nil {
			continue
		}
		var resource T
		assert.NoError(t, json.Unmarshal(result.responseBody, &resource))
		if acknowledged = append(acknowledged, resource); len(acknowledged) == killAfterCount {
			server.kill()
		}
	}
	require.GreaterOrEqual(t, len(acknowledged), killAfterCount)
	return acknowledged, keys
}

func TestSIGKILL_LosesNoAcknowledgedBroadcastOrItsNotification(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	acknowledged, _ := killDuringWrites[api.StaffBroadcast](t, deployment.startServer(), publishRequest)

	public := deployment.startServer().public

	var notifiedIDs []uuid.UUID
	for _, notification := range apptest.Decode[api.NotificationList](public.Get("/notifications"), http.StatusOK).Items {
		notifiedIDs = append(notifiedIDs, notification.Payload.ID)
	}
	for _, published := range acknowledged {
		assert.Equal(t, http.StatusOK, public.Get("/broadcasts/"+published.ID.String()).Status)
		assert.Contains(t, notifiedIDs, published.ID)
	}
}

func TestSIGKILL_PublishesEachRetriedWriteOnce(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	_, keys := killDuringWrites[api.StaffBroadcast](t, deployment.startServer(), publishRequest)
	admin := deployment.startServer().signIn()

	for _, key := range keys {
		require.Equal(t, http.StatusCreated, admin.WithHeader("Idempotency-Key", key).Post("/staff/broadcasts", alertInput).Status)
	}

	var broadcastCount, notificationCount int
	require.NoError(t, postgrestest.Open(t, deployment.environment["DATABASE_URL"]).QueryRow(t.Context(),
		`SELECT (SELECT count(*) FROM broadcasts), (SELECT count(*) FROM push_notifications)`,
	).Scan(&broadcastCount, &notificationCount))
	assert.Equal(t, len(keys), broadcastCount)
	assert.Equal(t, len(keys), notificationCount)
}

func TestSIGKILL_LeavesEveryAcknowledgedOrListedFileComplete(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	acknowledged, _ := killDuringWrites[api.HazardMap](t, deployment.startServer(), uploadRequest)

	admin := deployment.startServer().signIn()

	listed := apptest.Decode[api.HazardMapList](admin.Get("/staff/hazard-maps"), http.StatusOK).Items
	var listedURLs []string
	for _, hazardMap := range listed {
		listedURLs = append(listedURLs, hazardMap.FileURL)
		assert.True(t, bytes.Equal([]byte(hazardMapContent), admin.Get(hazardMap.FileURL).Body), hazardMap.FileURL)
	}
	for _, hazardMap := range acknowledged {
		assert.Contains(t, listedURLs, hazardMap.FileURL)
	}
}

func TestSIGKILL_NeverServesPartialUpload(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	server := deployment.startServer()
	isMapUpload := func(operation openapitest.Operation) bool { return operation.ID == "uploadHazardMap" }
	request := openapitest.FilterOperations(t, isMapUpload)[0].NewRequest(server.signIn().GetHeader("Authorization"))
	request.Body = uploadRequest.body
	content := request.Encode()
	openapitest.WriteRaw(t, server.url, content[:len(content)/2])
	stagedName := waitForStagedData(t, deployment.environment["STORAGE_DIRECTORY"])

	server.kill()

	public := deployment.startServer().public
	assert.Empty(t, apptest.Decode[api.HazardMapList](public.Get("/hazard-maps"), http.StatusOK).Items)
	for _, name := range []string{stagedName, ".staging%2F" + stagedName, "hazard-map-%2F..%2F.staging%2F" + stagedName} {
		assert.Equal(t, http.StatusNotFound, public.Get("/files/hazard-maps/"+name).Status, name)
	}
}

// waitForStagedData returns the name of the upload in progress, once part of it is on disk.
func waitForStagedData(t *testing.T, storageDirectory string) (name string) {
	t.Helper()
	require.EventuallyWithT(t, func(t *assert.CollectT) {
		entries, err := os.ReadDir(filepath.Join(storageDirectory, ".staging"))
		require.NoError(t, err)
		require.Len(t, entries, 1)
		info, err := entries[0].Info()
		require.NoError(t, err)
		require.Positive(t, info.Size())
		name = info.Name()
	}, apptest.WaitTimeout, pollInterval)
	return name
}
