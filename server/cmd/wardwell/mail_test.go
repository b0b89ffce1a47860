package main_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"wardwell/server/internal/postgrestest"
)

func TestServeSendsTheMailThatCreateHospitalQueued(t *testing.T) {
	d := newDeployment(t)

	d.startReplica()

	postgrestest.WaitUntil(t, func() bool { return len(d.relay.ListMessages()) > 0 })
	assert.Equal(t, []string{adminEmail}, d.relay.ListMessages()[0].Recipients)
}
