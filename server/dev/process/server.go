package process

import (
	"fmt"
	"os/exec"
	"path/filepath"

	"vanfolk/server/dev/localdb"
)

// SessionSecret is the SESSION_SECRET of every server that NewServer returns.
const SessionSecret = "a-session-secret-for-local-processes"

// Backends holds the addresses of a server's backing services.
type Backends struct {
	DatabaseURL     string
	RedisAddress    string
	SMTPURL         string
	MediaStorageURL string
}

// BuildServer compiles the production binary and returns its path.
func BuildServer() (string, error) {
	root := localdb.GetRepositoryRoot()
	binaryPath := filepath.Join(root, ".cache", "vanfolk")
	command := exec.Command("go", "build", "-C", filepath.Join(root, "server"), "-o", binaryPath, "./cmd/vanfolk")
	if output, err := command.CombinedOutput(); err != nil {
		return "", fmt.Errorf("build cmd/vanfolk: %w\n%s", err, output)
	}
	return binaryPath, nil
}

// NewServer returns a `vanfolk serve` process that logs to directory. It inherits no variable.
func NewServer(binaryPath, directory string, backends Backends) (*Process, error) {
	server, _, err := newProcess(directory)
	if err != nil {
		return nil, err
	}
	server.arguments = []string{binaryPath, "serve"}
	server.environment = []string{
		"DATABASE_URL=" + backends.DatabaseURL,
		"REDIS_URL=redis://" + backends.RedisAddress,
		"SMTP_URL=" + backends.SMTPURL,
		"MEDIA_STORAGE_URL=" + backends.MediaStorageURL,
		"LISTEN_ADDRESS=" + server.Address,
		"PUBLIC_URL=http://" + server.Address,
		"SESSION_SECRET=" + SessionSecret,
		"MAIL_FROM=mail@vanfolk.example",
		"CONTACT_EMAIL=contact@vanfolk.example",
		"TRUSTED_PROXIES=none",
		// Static credentials keep the S3 client from asking any other host for them.
		"AWS_ACCESS_KEY_ID=local",
		"AWS_SECRET_ACCESS_KEY=local",
		"AWS_EC2_METADATA_DISABLED=true",
	}
	server.checkReady = server.CheckListening
	return server, nil
}
