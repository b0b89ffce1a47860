package domain

import "time"

// Limits on one file. They equal x-limits in openapi.yaml.
const (
	ImageMaxBytes   = 5 << 20
	ImageMaxPixels  = 2048
	VideoMaxBytes   = 100 << 20
	VideoMaxSeconds = 60
)

// Limits on the uploads of one account that no report or update has attached.
const (
	UnattachedMaxCount = 100
	UnattachedMaxBytes = 500 << 20
	UnattachedLifetime = 24 * time.Hour
)

// CheckUnattachedUploads returns rate_limited if an account's unattached uploads exceed a limit.
func CheckUnattachedUploads(fileCount int, totalBytes int64) error {
	if fileCount > UnattachedMaxCount || totalBytes > UnattachedMaxBytes {
		return NewError(CodeRateLimited, "an account can hold at most %d unattached files or %d MB of them",
			UnattachedMaxCount, UnattachedMaxBytes>>20)
	}
	return nil
}

// CheckRepeatedUpload returns id_conflict unless upload repeats the request that created stored.
func CheckRepeatedUpload(stored, upload Media) error {
	if stored.OwnerID != upload.OwnerID || stored.IssueID != upload.IssueID {
		return NewFieldError(CodeIDConflict, "id", "is in use for another upload")
	}
	return nil
}
