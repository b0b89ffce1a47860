package media

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"slices"

	"github.com/abema/go-mp4"

	"wardwell/server/internal/domain"
)

// playbackPaths are the boxes that a player needs. Every other listed box is erased, because
// recorders store a location in many: udta (©xyz, loci), meta (Apple's mdta keys), uuid (XMP),
// vendor boxes, and free boxes that hold an earlier copy of the header.
var playbackPaths = slices.Concat(containerPaths, []string{
	"/ftyp", "/mdat", "/moof", "/mfra", "/sidx", "/styp",
	"/moov/mvhd", "/moov/mvex/mehd", "/moov/mvex/trex",
	"/moov/trak/tkhd", "/moov/trak/tapt", "/moov/trak/tref", "/moov/trak/edts",
	"/moov/trak/mdia/mdhd", "/moov/trak/mdia/hdlr", "/moov/trak/mdia/minf",
})

type videoFile interface {
	io.ReaderAt
	io.WriterAt
}

// movie is what the container says about a video.
type movie struct {
	boxes []box
	// durationSec is rounded down, since recorders overshoot their limit by a few frames.
	durationSec uint64
}

// sanitizeVideo checks an MP4 or MOV file, erases its metadata in place and returns its duration
// in seconds.
func sanitizeVideo(file videoFile, fileSize int64) (int, error) {
	video, err := readMovie(file, fileSize)
	if _, isDiskFailure := errors.AsType[*fs.PathError](err); isDiskFailure {
		return 0, err
	}
	if err != nil {
		return 0, domain.NewFieldError(domain.CodeVideoUnreadable, "file", "is not a readable video: "+err.Error())
	}
	if video.durationSec > domain.VideoMaxSeconds {
		return 0, domain.NewFieldError(domain.CodeVideoTooLong, "file",
			fmt.Sprintf("must last at most %d seconds, not %d", domain.VideoMaxSeconds, video.durationSec))
	}
	for _, current := range video.boxes {
		if slices.Contains(playbackPaths, current.path) {
			continue
		}
		if err := eraseBox(file, current); err != nil {
			return 0, err
		}
	}
	return int(video.durationSec), nil
}

func readMovie(file io.ReaderAt, fileSize int64) (movie, error) {
	boxes, err := listBoxes(file, fileSize)
	if err != nil {
		return movie{}, err
	}
	if err := checkVideoTrack(file, boxes); err != nil {
		return movie{}, err
	}
	durationSec, err := readDuration(file, boxes)
	return movie{boxes: boxes, durationSec: durationSec}, err
}

func checkVideoTrack(file io.ReaderAt, boxes []box) error {
	if len(filterBoxes(boxes, "/mdat")) == 0 {
		return errors.New("no media data")
	}
	for _, handlerBox := range filterBoxes(boxes, "/moov/trak/mdia/hdlr") {
		var handler mp4.Hdlr
		if err := readBoxPayload(file, handlerBox, &handler); err != nil {
			return err
		}
		if string(handler.HandlerType[:]) == "vide" {
			return nil
		}
	}
	return errors.New("no video track")
}

func readDuration(file io.ReaderAt, boxes []box) (uint64, error) {
	var header mp4.Mvhd
	if err := readSingleBox(file, boxes, "/moov/mvhd", &header); err != nil {
		return 0, err
	}
	duration := header.GetDuration()
	// The movie header does not count fragments. Their total is in the movie extends header.
	if len(filterBoxes(boxes, "/moof")) > 0 {
		var extendsHeader mp4.Mehd
		if err := readSingleBox(file, boxes, "/moov/mvex/mehd", &extendsHeader); err != nil {
			return 0, err
		}
		duration = extendsHeader.GetFragmentDuration()
	}
	if duration == 0 || header.Timescale == 0 {
		return 0, errors.New("no duration")
	}
	return duration / uint64(header.Timescale), nil
}

func readSingleBox(file io.ReaderAt, boxes []box, path string, payload mp4.IBox) error {
	matches := filterBoxes(boxes, path)
	if len(matches) != 1 {
		return fmt.Errorf("%d boxes %s, expected 1", len(matches), path)
	}
	return readBoxPayload(file, matches[0], payload)
}

func filterBoxes(boxes []box, path string) []box {
	return slices.DeleteFunc(slices.Clone(boxes), func(candidate box) bool { return candidate.path != path })
}
