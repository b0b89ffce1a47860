package media

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"syscall"
	"time"

	"github.com/google/uuid"
)

const (
	temporaryDirectoryName = "temporary"
	thumbnailSuffix        = ".thumbnail"

	directoryMode = 0o750
	fileMode      = 0o640
)

// directory holds each file at its object key, and an image's thumbnail beside it.
type directory struct {
	path string
	// copyContent is io.Copy, except in tests of a full disk.
	copyContent func(destination io.Writer, source io.Reader) (int64, error)
}

// openDirectory creates the directory if needed and checks that it is writable. A full disk is
// not an error here, because everything except uploads still works.
func openDirectory(path string) (*directory, error) {
	files := &directory{path: path, copyContent: io.Copy}
	probeKey := newTemporaryKey()
	probe, err := files.createFile(probeKey)
	if err == nil {
		err = errors.Join(probe.Close(), files.deleteObject(probeKey))
	}
	if err != nil && !isDiskFull(err) {
		return nil, err
	}
	return files, nil
}

// newObjectKey returns a random key, so that no two uploads ever write or delete the same file.
// Its prefix spreads the files over 256 directories.
func newObjectKey(extension string) string {
	name := uuid.NewString()
	return name[:2] + "/" + name + extension
}

func newTemporaryKey() string {
	return temporaryDirectoryName + "/" + uuid.NewString()
}

func isDiskFull(err error) bool {
	return errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT)
}

func (d *directory) getPath(key string) string {
	return filepath.Join(d.path, filepath.FromSlash(key))
}

func (d *directory) createFile(key string) (*os.File, error) {
	if err := os.MkdirAll(filepath.Dir(d.getPath(key)), directoryMode); err != nil {
		return nil, err
	}
	return os.OpenFile(d.getPath(key), os.O_RDWR|os.O_CREATE|os.O_TRUNC, fileMode)
}

func (d *directory) writeFile(key string, source io.Reader) (int64, error) {
	file, err := d.createFile(key)
	if err != nil {
		return 0, err
	}
	byteCount, err := d.copyContent(file, source)
	return byteCount, errors.Join(err, file.Close())
}

// moveFile renames a file. Once it returns, the content and the new name survive a power failure.
func (d *directory) moveFile(sourceKey, targetKey string) error {
	targetDirectory := filepath.Dir(d.getPath(targetKey))
	if err := os.MkdirAll(targetDirectory, directoryMode); err != nil {
		return err
	}
	if err := os.Rename(d.getPath(sourceKey), d.getPath(targetKey)); err != nil {
		return err
	}
	return errors.Join(syncPath(d.getPath(targetKey)), syncPath(targetDirectory), syncPath(d.path))
}

func syncPath(path string) error {
	file, err := os.Open(filepath.Clean(path))
	if err != nil {
		return err
	}
	return errors.Join(file.Sync(), file.Close())
}

// deleteObject deletes a file and its thumbnail, whichever exist.
func (d *directory) deleteObject(key string) error {
	return errors.Join(
		ignoreMissingFile(os.Remove(d.getPath(key))),
		ignoreMissingFile(os.Remove(d.getPath(key+thumbnailSuffix))),
	)
}

// deleteTemporaryFiles deletes the temporary files that were last written before cutoff.
func (d *directory) deleteTemporaryFiles(cutoff time.Time) error {
	entries, err := os.ReadDir(d.getPath(temporaryDirectoryName))
	if ignoreMissingFile(err) != nil {
		return fmt.Errorf("list temporary files: %w", err)
	}
	failures := make([]error, 0, len(entries))
	for _, entry := range entries {
		info, err := entry.Info()
		if err == nil && info.ModTime().Before(cutoff) {
			err = os.Remove(d.getPath(temporaryDirectoryName + "/" + entry.Name()))
		}
		failures = append(failures, ignoreMissingFile(err))
	}
	return errors.Join(failures...)
}

func ignoreMissingFile(err error) error {
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	return err
}
