package main_test

import (
	"context"
	"fmt"
	"log"
	"maps"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"sync"
	"sync/atomic"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"wardwell/server/dev/oidcprovider"
	"wardwell/server/dev/oidcprovider/providertest"
	"wardwell/server/internal/apitest"
	"wardwell/server/internal/notify/smtptest"
	"wardwell/server/internal/postgrestest"
)

const adminEmail = "admin@stmarys.example"

var (
	binaryPath           string
	listenAddressPattern = regexp.MustCompile(`"msg":"listening","address":"(.+?)"`)
)

func TestMain(m *testing.M) {
	buildDirectory, err := os.MkdirTemp("", "wardwell-build-")
	if err != nil {
		log.Fatal(err)
	}
	defer func() { _ = os.RemoveAll(buildDirectory) }()
	binaryPath = filepath.Join(buildDirectory, "wardwell")
	m.Run()
}

var buildBinaryOnce = sync.OnceValues(func() ([]byte, error) {
	return exec.CommandContext(context.Background(),
		"go", "build", "-buildvcs=false", "-ldflags=-w", "-o", binaryPath, ".").CombinedOutput()
})

// deployment runs the production binary with a stand-in provider and an SMTP relay on loopback.
type deployment struct {
	t        *testing.T
	settings map[string]string
	relay    *smtptest.Relay
}

// newDeployment migrates a new database and creates a hospital in it. It starts no replica.
func newDeployment(t *testing.T) deployment {
	t.Helper()
	output, err := buildBinaryOnce()
	require.NoError(t, err, "%s", output)

	provider, relay := providertest.StartProvider(t, oidcprovider.Config{}), smtptest.StartRelay(t)
	d := deployment{t: t, relay: relay, settings: map[string]string{
		"DATABASE_URL":       postgrestest.CreateEmptyDatabase(t),
		"LISTEN_ADDRESS":     "127.0.0.1:0",
		"PUBLIC_URL":         providertest.PublicURL,
		"SESSION_SECRET":     apitest.SessionSecret,
		"OIDC_ISSUER_URL":    provider.IssuerURL,
		"OIDC_CLIENT_ID":     provider.ClientID,
		"OIDC_CLIENT_SECRET": provider.ClientSecret,
		"MEDIA_DIRECTORY":    t.TempDir(),
		"SMTP_URL":           relay.URL,
		"MAIL_FROM":          "wardwell@stmarys.example",
	}}
	d.runProgram(binaryPath, "migrate")
	d.runProgram(binaryPath, "create-hospital", "--name", "St Mary's", "--time-zone", "UTC", "--admin-email", adminEmail)
	return d
}

// overrideSetting returns a copy of the deployment in which the setting has value.
func (d deployment) overrideSetting(name, value string) deployment {
	d.settings = maps.Clone(d.settings)
	d.settings[name] = value
	return d
}

// newCommand returns a command that runs outside the repository and is killed when the test ends.
func (d deployment) newCommand(program string, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(d.t.Context(), program, arguments...)
	command.Dir, command.Env = d.t.TempDir(), os.Environ()
	for name, value := range d.settings {
		command.Env = append(command.Env, fmt.Sprintf("%s=%s", name, value))
	}
	return command
}

func (d deployment) runProgram(program string, arguments ...string) {
	d.t.Helper()
	output, err := d.newCommand(program, arguments...).CombinedOutput()
	require.NoError(d.t, err, "%s: %s", program, output)
}

// replica is a `wardwell serve` process. Its URL changes with each start.
type replica struct {
	deployment

	process *exec.Cmd
	url     atomic.Pointer[string]
}

func (d deployment) startReplica() *replica {
	d.t.Helper()
	r := &replica{deployment: d}
	r.startProcess()
	return r
}

// startProcess returns once the process is listening.
func (r *replica) startProcess() {
	r.t.Helper()
	process, logs := r.newCommand(binaryPath, "serve"), &apitest.LogBuffer{}
	process.Stdout, process.Stderr = logs, logs
	require.NoError(r.t, process.Start())
	r.t.Cleanup(func() {
		_ = process.Wait() // The end of the test's context has killed it.
		logs.PrintErrorsIfFailed(r.t)
	})

	postgrestest.WaitUntil(r.t, func() bool { return listenAddressPattern.MatchString(logs.String()) })
	r.process = process
	r.url.Store(new("http://" + listenAddressPattern.FindStringSubmatch(logs.String())[1]))
}

// getURL returns "" while the process is killed, because another process may bind its port.
func (r *replica) getURL() string {
	return *r.url.Load()
}

// killProcess sends SIGKILL and waits for the exit.
func (r *replica) killProcess() {
	r.t.Helper()
	r.url.Store(new(""))
	require.NoError(r.t, r.process.Process.Kill())
	require.EqualError(r.t, r.process.Wait(), "signal: killed")
}

// stopProcess sends SIGTERM and requires exit code 0.
func (r *replica) stopProcess() {
	r.t.Helper()
	require.NoError(r.t, r.process.Process.Signal(syscall.SIGTERM))
	require.NoError(r.t, r.process.Wait())
}
