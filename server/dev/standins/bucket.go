package standins

import (
	"fmt"
	"net/http/httptest"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"

	"duedam/server/internal/objectstore"
)

const bucketName = "duedam"

// Bucket is an in-memory S3 bucket on a loopback port. It checks neither signatures nor link expiry.
type Bucket struct {
	backend *s3mem.Backend
	server  *httptest.Server
}

// StartBucket starts an empty bucket.
func StartBucket() (*Bucket, error) {
	backend := s3mem.New()
	if err := backend.CreateBucket(bucketName); err != nil {
		return nil, fmt.Errorf("create bucket: %w", err)
	}
	return &Bucket{backend: backend, server: httptest.NewServer(gofakes3.New(backend).Server())}, nil
}

// NewStore returns the production S3 client, pointed at the bucket.
func (b *Bucket) NewStore() *objectstore.Store {
	return objectstore.New(objectstore.Config{
		Endpoint: b.server.URL, Region: "local", Bucket: bucketName, AccessKeyID: "dev", SecretAccessKey: "dev",
	})
}

// CountObjects returns the number of stored objects.
func (b *Bucket) CountObjects() (int, error) {
	objects, err := b.backend.ListBucket(bucketName, nil, gofakes3.ListBucketPage{})
	if err != nil {
		return 0, err
	}
	return len(objects.Contents), nil
}

// Close stops the server.
func (b *Bucket) Close() {
	b.server.Close()
}
