package apitest

import (
	"strings"
	"sync"
	"testing"
)

// LogBuffer collects a server's JSON log lines. It is safe for concurrent use.
type LogBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (b *LogBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(data)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}

// PrintErrorsIfFailed adds the lines above level INFO to the output of a failed test.
func (b *LogBuffer) PrintErrorsIfFailed(t testing.TB) {
	t.Helper()
	if !t.Failed() {
		return
	}
	for line := range strings.Lines(b.String()) {
		if !strings.Contains(line, `"level":"INFO"`) {
			t.Log(line)
		}
	}
}
