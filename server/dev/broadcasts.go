package main

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"machikoe/server/internal/audit"
	"machikoe/server/internal/broadcast"
	"machikoe/server/internal/httpapi"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/town"
)

// sampleBroadcast is an entry of dev/seed/broadcasts.json.
type sampleBroadcast struct {
	// DaysAgo and Time (Asia/Tokyo) date the broadcast relative to today.
	DaysAgo int
	Time    string
	// Recording names an entry of recordings.json, which supplies the Japanese
	// text, the category and the audio.
	Recording    string
	TitleJa      string
	BodyJa       string
	Category     broadcast.Category
	Translations broadcast.Translations
	// Status is published when absent.
	Status broadcast.Status
}

type sampleRecording struct {
	File     string
	TitleJa  string
	BodyJa   string
	Category broadcast.Category
}

func seedBroadcasts(ctx context.Context, tx *postgres.Tx, server *httpapi.Server) error {
	samples, err := readSampleBroadcasts()
	if err != nil {
		return err
	}
	for _, sample := range slices.Backward(samples) {
		airedAt, err := sample.getAiredAt(server.Now())
		if err != nil {
			return err
		}
		backdatedService := *server.Broadcasts
		backdatedService.Now = func() time.Time { return airedAt }
		if err := sample.create(ctx, tx, &backdatedService); err != nil {
			return fmt.Errorf("broadcast %q: %w", sample.TitleJa, err)
		}
	}
	return nil
}

func readSampleBroadcasts() ([]sampleBroadcast, error) {
	var samples []sampleBroadcast
	if err := readJSONFile(getSeedPath("broadcasts.json"), &samples); err != nil {
		return nil, err
	}
	var recordings []sampleRecording
	if err := readJSONFile(getSeedPath("recordings.json"), &recordings); err != nil {
		return nil, err
	}
	for _, recording := range recordings {
		for index := range samples {
			if sample := &samples[index]; sample.Recording == recording.File {
				sample.TitleJa, sample.BodyJa, sample.Category = recording.TitleJa, recording.BodyJa, recording.Category
			}
		}
	}
	return samples, nil
}

// getAiredAt starts counting days at the last noon, so that a morning sample
// with DaysAgo 0 is never in the future.
func (sample sampleBroadcast) getAiredAt(now time.Time) (time.Time, error) {
	clock, err := time.Parse("15:04", sample.Time)
	if err != nil {
		return time.Time{}, fmt.Errorf("parse time of broadcast %q: %w", sample.TitleJa, err)
	}
	year, month, day := now.In(town.TimeZone).Add(-12 * time.Hour).Date()
	return time.Date(year, month, day-sample.DaysAgo, clock.Hour(), clock.Minute(), 0, 0, town.TimeZone), nil
}

func (sample sampleBroadcast) create(ctx context.Context, tx *postgres.Tx, service *broadcast.Service) error {
	input := broadcast.Input{
		TitleJa: sample.TitleJa, BodyJa: sample.BodyJa, Translations: sample.Translations,
		Category: sample.Category, Status: broadcast.StatusPublished,
	}
	if sample.Status == broadcast.StatusDraft {
		input.Status = broadcast.StatusDraft
	}
	created, err := service.Create(ctx, tx, audit.CommandLineActor, input)
	switch {
	case err != nil:
		return err
	case sample.Recording != "":
		return attachRecording(ctx, tx, service, created.ID, sample.Recording)
	case sample.Status == broadcast.StatusWithdrawn:
		_, err = service.Withdraw(ctx, tx, audit.CommandLineActor, created.ID)
	}
	return err
}

func attachRecording(ctx context.Context, tx *postgres.Tx, service *broadcast.Service, id uuid.UUID, fileName string) error {
	upload, err := stageSeedFile(service.Files, fileName, broadcast.MaxAudioBytes)
	if err != nil {
		return err
	}
	defer upload.Close()

	_, err = service.AttachAudio(ctx, tx, audit.CommandLineActor, id, upload)
	return err
}
