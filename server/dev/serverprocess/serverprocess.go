// Package serverprocess builds the production binary and runs it as a child process, for tests and benchmarks.
package serverprocess

import (
	"bufio"
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
)

// SigningKey is the JWT_SIGNING_KEY of every process, so that a dev server can issue sessions for it.
const SigningKey = "signing-key-for-tests-0123456789abcdef"

// Binary is the path of a built duedam executable.
type Binary string

// Process is a running `duedam serve`.
type Process struct {
	URL string

	command *exec.Cmd
}

// Build compiles cmd/duedam into outputDirectory.
func Build(ctx context.Context, outputDirectory string) (Binary, error) {
	path := filepath.Join(outputDirectory, "duedam")
	output, err := exec.CommandContext(ctx, "go", "build", "-o", path, "duedam/server/cmd/duedam").CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("build cmd/duedam: %w\n%s", err, output)
	}
	return Binary(path), nil
}

// NewCommand returns a command with valid production settings, for a server behind a proxy on loopback.
// Each NAME=value in variables is added to them or replaces one.
func (b Binary) NewCommand(ctx context.Context, subcommand string, variables ...string) *exec.Cmd {
	command := exec.CommandContext(ctx, string(b), subcommand)
	command.Dir = filepath.Dir(string(b))
	// The inherited environment supplies PG* variables and the user name for the database connection.
	command.Env = append(os.Environ(),
		"HTTP_ADDR=127.0.0.1:0", "TRUSTED_PROXIES=127.0.0.1", "JWT_SIGNING_KEY="+SigningKey,
		"SMTP_HOST=mail.invalid", "MAIL_FROM=no-reply@example.com")
	command.Env = append(command.Env, variables...)
	return command
}

// Serve starts `duedam serve` and waits until it listens. The process is killed when ctx ends.
func (b Binary) Serve(ctx context.Context, variables ...string) (*Process, error) {
	command := b.NewCommand(ctx, "serve", variables...)
	var errorOutput bytes.Buffer
	command.Stderr = &errorOutput
	logOutput, err := command.StdoutPipe()
	if err != nil {
		return nil, err
	}
	if err := command.Start(); err != nil {
		return nil, err
	}

	for lines := bufio.NewScanner(logOutput); lines.Scan(); {
		var entry struct{ Address string }
		if json.Unmarshal(lines.Bytes(), &entry) == nil && entry.Address != "" {
			go func() { _, _ = io.Copy(io.Discard, logOutput) }()
			return &Process{URL: "http://" + entry.Address, command: command}, nil
		}
	}
	err = command.Wait()
	return nil, fmt.Errorf("duedam serve exited before listening: %w\n%s", err, &errorOutput)
}

// GetPID returns the process id.
func (p *Process) GetPID() int {
	return p.command.Process.Pid
}

// Terminate sends SIGTERM without waiting.
func (p *Process) Terminate() error {
	return p.command.Process.Signal(syscall.SIGTERM)
}

// Wait returns nil when the process exits with status 0.
func (p *Process) Wait() error {
	return p.command.Wait()
}

// Kill sends SIGKILL and waits for the exit. It does nothing after the process has exited.
func (p *Process) Kill() {
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
}
