package jobs

import (
	"context"
	"errors"

	"github.com/hibiken/asynq"
)

// SweepJobType is the asynq task type of the sweep.
const SweepJobType = "sweep"

// NewSweepJob declares the job that runs every cleanup each hour. One that fails does not stop the others.
func NewSweepJob(cleanups ...func(ctx context.Context) error) Job {
	return Job{Type: SweepJobType, Schedule: "30 * * * *", Handle: func(ctx context.Context, _ *asynq.Task) error {
		var errs []error
		for _, cleanup := range cleanups {
			errs = append(errs, cleanup(ctx))
		}
		return errors.Join(errs...)
	}}
}
