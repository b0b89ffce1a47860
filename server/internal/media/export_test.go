package media

import (
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
)

// ReadSample returns a file of the testdata directory.
func ReadSample(t testing.TB, name string) []byte {
	t.Helper()
	content, err := fs.ReadFile(os.DirFS("testdata"), name)
	require.NoError(t, err)
	return content
}

// ListFilePaths returns the path of every file in the service's directory.
func (s *Service) ListFilePaths(t testing.TB) []string {
	t.Helper()
	paths, err := filepath.Glob(s.files.getPath("*/*"))
	require.NoError(t, err)
	return paths
}

// FillDisk lets fileCount more files be written. Each later write fails part-way with ENOSPC.
func (s *Service) FillDisk(fileCount int) {
	s.files.copyContent = func(destination io.Writer, source io.Reader) (int64, error) {
		if fileCount > 0 {
			fileCount--
			return io.Copy(destination, source)
		}
		byteCount, _ := io.CopyN(destination, source, 100)
		return byteCount, &fs.PathError{Op: "write", Err: syscall.ENOSPC}
	}
}
