package main

import (
	"context"
	"sync"

	"github.com/google/uuid"

	"wardwell/server/internal/notify"
)

// recording is a list that is safe for concurrent use.
type recording[T any] struct {
	mutex sync.Mutex
	items []T
}

func (r *recording[T]) addItem(item T) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.items = append(r.items, item)
}

func (r *recording[T]) listItems() []T {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return append([]T{}, r.items...)
}

type recordedPush struct {
	PushID  string    `json:"pushId"`
	Title   string    `json:"title"`
	Body    string    `json:"body"`
	IssueID uuid.UUID `json:"issueId,omitzero"`
}

// pushRecorder records each push and forwards it to the real sender, so that the app receives it.
type pushRecorder struct {
	recording[recordedPush]

	sender notify.PushSender
}

func (r *pushRecorder) wrapSender(sender notify.PushSender) notify.PushSender {
	r.sender = sender
	return r
}

func (r *pushRecorder) Send(ctx context.Context, pushID, title, body string, issueID uuid.UUID) error {
	r.addItem(recordedPush{PushID: pushID, Title: title, Body: body, IssueID: issueID})
	return r.sender.Send(ctx, pushID, title, body, issueID)
}

type recordedMail struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// mailRecorder records each message and sends nothing.
type mailRecorder struct {
	recording[recordedMail]
}

func (r *mailRecorder) Send(_ context.Context, mail notify.Mail) error {
	r.addItem(recordedMail(mail))
	return nil
}
