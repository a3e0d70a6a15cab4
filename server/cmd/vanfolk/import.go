package main

import (
	"cmp"
	"fmt"
	"io"
	"maps"
	"os"
	"slices"
	"strings"
	"time"

	"github.com/schollz/progressbar/v3"
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"vanfolk/server/internal/services/imports"
)

func init() {
	importCommand := &cobra.Command{Use: "import", Short: "Import OpenStreetMap data from a GeoJSON file"}
	importCommand.AddCommand(
		newImportCommand("places", "Import sites to park, sleep and explore", imports.Places),
		newImportCommand("addresses", "Import streets, house numbers and landmarks for the search", imports.Addresses),
	)
	rootCommand.AddCommand(importCommand)
}

func newImportCommand(name, description string, dataset imports.Dataset) *cobra.Command {
	return &cobra.Command{
		Use:   name + " FILE",
		Short: description,
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return importFile(command, dataset, arguments[0])
		},
	}
}

func importFile(command *cobra.Command, dataset imports.Dataset, path string) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer func() { _ = file.Close() }()
	info, err := file.Stat()
	if err != nil {
		return err
	}
	return runWithDatabase(command.Context(), func(db *gorm.DB) error {
		progress := newProgressBar(command.ErrOrStderr(), info.Size())
		summary, err := dataset.Import(command.Context(), db, io.TeeReader(file, progress))
		command.PrintErrln()
		if err != nil {
			return fmt.Errorf("nothing was imported from %s: %w", path, err)
		}
		_, err = fmt.Fprintln(command.OutOrStdout(), formatSummary(summary))
		return err
	})
}

func newProgressBar(output io.Writer, byteCount int64) *progressbar.ProgressBar {
	// A pipe has no size, for which the bar takes -1.
	return progressbar.NewOptions64(cmp.Or(byteCount, -1),
		progressbar.OptionSetWriter(output),
		progressbar.OptionSetDescription("Reading"),
		progressbar.OptionShowBytes(true),
		progressbar.OptionThrottle(200*time.Millisecond),
		progressbar.OptionOnCompletion(func() { _, _ = fmt.Fprint(output, "\nSaving") }),
	)
}

func formatSummary(summary imports.Summary) string {
	lines := []string{fmt.Sprintf("Read %d features: %d created, %d updated, %d unchanged",
		summary.FeatureCount, summary.CreatedCount, summary.UpdatedCount, summary.UnchangedCount)}
	for _, reason := range slices.Sorted(maps.Keys(summary.SkippedCounts)) {
		lines = append(lines, fmt.Sprintf("Skipped %d: %s", summary.SkippedCounts[reason], reason))
	}
	return strings.Join(lines, "\n")
}
