package main

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"

	"github.com/spf13/cobra"
	_ "gocloud.dev/blob/s3blob" // Registers s3:// for MEDIA_STORAGE_URL.

	"vanfolk/server/internal/app"
	"vanfolk/server/internal/config"
)

func init() {
	rootCommand.AddCommand(&cobra.Command{
		Use:   "serve",
		Short: "Apply pending migrations, then run the API and the job worker",
		Args:  cobra.NoArgs,
		RunE:  runServer,
	})
}

func runServer(command *cobra.Command, _ []string) error {
	serverConfig, err := config.Load()
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	server, err := app.New(command.Context(), app.NewOptions(serverConfig, logger))
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", serverConfig.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return errors.Join(server.Serve(command.Context(), listener), server.Close())
}
