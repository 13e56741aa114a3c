package test

import (
	"bufio"
	"bytes"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"stickwise/server/dev/apiclient"
)

// devProcess is the dev entry, running as a child process.
type devProcess struct {
	command *exec.Cmd
	guest   device
	// stderr can be read after command.Wait.
	stderr *bytes.Buffer
}

func buildDevEntry(t *testing.T) string {
	t.Helper()
	executable := filepath.Join(t.TempDir(), "dev")
	output, err := exec.Command("go", "build", "-o", executable, "stickwise/server/dev").CombinedOutput()
	require.NoError(t, err, "%s", output)
	return executable
}

func newDevCommand(t *testing.T, executable, databaseURL string, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(t.Context(), executable, arguments...)
	command.Env = append(os.Environ(), "PORT=0", "DATABASE_URL="+databaseURL)
	return command
}

// startDevProcess returns once command has printed its port. The process is killed when the test ends.
func startDevProcess(t *testing.T, command *exec.Cmd) devProcess {
	t.Helper()
	stderr := &bytes.Buffer{}
	command.Stderr = stderr
	stdout, err := command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	t.Cleanup(func() { command.Wait() })

	var port int
	_, err = fmt.Fscanf(bufio.NewReader(stdout), "Stickwise API listening on port %d\n", &port)
	require.NoError(t, err)
	client := apiclient.Client{BaseURL: fmt.Sprintf("http://127.0.0.1:%d", port)}
	return devProcess{command: command, guest: device{t: t, client: client}, stderr: stderr}
}
