package media

import (
	"fmt"
	"io"
	"slices"

	"github.com/abema/go-mp4"
)

const (
	// maxBoxCount bounds the time and memory that listing takes. A recording has a few dozen
	// boxes, and a fragmented one two more for each fragment.
	maxBoxCount = 20_000
	// maxHeaderBoxBytes bounds the boxes that are read into memory.
	maxHeaderBoxBytes = 4096
)

// containerPaths are the boxes whose children are listed.
var containerPaths = []string{"/moov", "/moov/mvex", "/moov/trak", "/moov/trak/mdia"}

// box is the location of one MP4 or QuickTime box in its file.
type box struct {
	// path holds the types from the top level down, as in "/moov/trak".
	path          string
	offset        int64
	payloadOffset int64
	endOffset     int64
}

func (b box) countPayloadBytes() int64 {
	return b.endOffset - b.payloadOffset
}

// listBoxes returns the top-level boxes and the children of containerPaths, in file order.
// mp4.ReadBoxStructure is avoided because it loads an ftyp or keys box of any size into memory.
func listBoxes(file io.ReaderAt, fileSize int64) ([]box, error) {
	return appendChildBoxes(nil, file, box{endOffset: fileSize})
}

func appendChildBoxes(boxes []box, file io.ReaderAt, parent box) ([]box, error) {
	// QuickTime may end a container with four zero bytes, which are too few for a header.
	for offset := parent.payloadOffset; parent.endOffset-offset >= mp4.SmallHeaderSize; {
		if len(boxes) == maxBoxCount {
			return nil, fmt.Errorf("more than %d boxes", maxBoxCount)
		}
		child, err := readBoxHeader(file, parent, offset)
		if err != nil {
			return nil, err
		}
		boxes = append(boxes, child)
		if slices.Contains(containerPaths, child.path) {
			if boxes, err = appendChildBoxes(boxes, file, child); err != nil {
				return nil, err
			}
		}
		offset = child.endOffset
	}
	return boxes, nil
}

func readBoxHeader(file io.ReaderAt, parent box, offset int64) (box, error) {
	remainder := io.NewSectionReader(file, offset, parent.endOffset-offset)
	header, err := mp4.ReadBoxInfo(remainder)
	if err != nil {
		return box{}, fmt.Errorf("read box header at offset %d: %w", offset, err)
	}
	size, headerSize := int64(header.Size), int64(header.HeaderSize)
	if size < headerSize || size > remainder.Size() {
		return box{}, fmt.Errorf("box at offset %d has size %d with %d bytes left", offset, header.Size, remainder.Size())
	}
	return box{
		path:          parent.path + "/" + string(header.Type[:]),
		offset:        offset,
		payloadOffset: offset + headerSize,
		endOffset:     offset + size,
	}, nil
}

func readBoxPayload(file io.ReaderAt, source box, payload mp4.IBox) error {
	size := source.countPayloadBytes()
	if size > maxHeaderBoxBytes {
		return fmt.Errorf("box %s has %d bytes", source.path, size)
	}
	reader := io.NewSectionReader(file, source.payloadOffset, size)
	if _, err := mp4.Unmarshal(reader, uint64(size), payload, mp4.Context{}); err != nil {
		return fmt.Errorf("read box %s: %w", source.path, err)
	}
	return nil
}

// eraseBox turns a box into zero-filled free space. Its size stays the same, so the sample offsets
// elsewhere in the file remain valid.
func eraseBox(file io.WriterAt, target box) error {
	const typeOffset, chunkBytes = 4, 32 << 10
	if _, err := file.WriteAt([]byte("free"), target.offset+typeOffset); err != nil {
		return fmt.Errorf("overwrite box type at offset %d: %w", target.offset, err)
	}
	zeros := make([]byte, min(chunkBytes, target.countPayloadBytes()))
	for offset := target.payloadOffset; offset < target.endOffset; offset += chunkBytes {
		if _, err := file.WriteAt(zeros[:min(chunkBytes, target.endOffset-offset)], offset); err != nil {
			return fmt.Errorf("overwrite box payload at offset %d: %w", offset, err)
		}
	}
	return nil
}
