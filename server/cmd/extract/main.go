// Command extract reads {"today", "text"} JSON lines from standard input and prints one draft per line.
// It uses the extractor that the environment configures, as the server does.
package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"
	"time"

	"duedam/server/internal/analysis"
	"duedam/server/internal/analysis/service"
	"duedam/server/internal/config"
	"duedam/server/internal/seoul"
)

func main() {
	if err := runExtraction(); err != nil {
		fmt.Fprintln(os.Stderr, "extract:", err)
		os.Exit(1)
	}
}

func runExtraction() error {
	settings, err := config.Load(".env", config.NewDefault())
	if err != nil {
		return err
	}
	extractor, err := service.NewExtractor(settings)
	if err != nil {
		return err
	}
	return extractLines(context.Background(), extractor, os.Stdin, os.Stdout)
}

func extractLines(ctx context.Context, extractor analysis.CampaignExtractor, input io.Reader, output io.Writer) error {
	decoder, encoder := json.NewDecoder(input), json.NewEncoder(output)
	encoder.SetEscapeHTML(false)
	for lineNumber := 1; ; lineNumber++ {
		var line struct {
			Today string `json:"today"`
			Text  string `json:"text"`
		}
		if err := decoder.Decode(&line); errors.Is(err, io.EOF) {
			return nil
		} else if err != nil {
			return fmt.Errorf("line %d: decode JSON: %w", lineNumber, err)
		}
		today, err := time.ParseInLocation(time.DateOnly, line.Today, seoul.Location)
		if err != nil {
			return fmt.Errorf("line %d: today must be yyyy-mm-dd, got %q", lineNumber, line.Today)
		}
		result, err := extractor.Extract(ctx, line.Text, today)
		if err != nil && !errors.Is(err, analysis.ErrUnreadableOutput) {
			return fmt.Errorf("line %d: %w", lineNumber, err)
		}
		if err := encoder.Encode(result.Draft); err != nil {
			return fmt.Errorf("line %d: write draft: %w", lineNumber, err)
		}
	}
}
