// Package process runs the production binary and its backing services as child processes on
// loopback, for the fault tests and the benchmark.
package process

import (
	"fmt"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strconv"
	"syscall"
	"time"
)

const (
	startTimeout = 2 * time.Minute
	pollInterval = 20 * time.Millisecond
)

// Process is a program that can be stopped and started again on the same address.
type Process struct {
	// Address is the host and port on which the program listens.
	Address string
	// LogPath receives the program's output.
	LogPath string

	arguments   []string
	environment []string
	credential  *syscall.Credential
	checkReady  func() error
	command     *exec.Cmd
	exited      chan struct{}
}

// Start runs the program and waits until it is ready.
func (process *Process) Start() error {
	log, err := os.OpenFile(process.LogPath, os.O_CREATE|os.O_APPEND|os.O_WRONLY, 0o600)
	if err != nil {
		return err
	}
	defer log.Close()
	command := exec.Command(process.arguments[0], process.arguments[1:]...)
	command.Dir, command.Env = filepath.Dir(process.LogPath), process.environment
	command.Stdout, command.Stderr = log, log
	command.SysProcAttr = &syscall.SysProcAttr{Credential: process.credential}
	if err := command.Start(); err != nil {
		return err
	}
	exited := make(chan struct{})
	process.command, process.exited = command, exited
	go func() {
		_ = command.Wait()
		close(exited)
	}()
	return process.waitUntilReady()
}

func (process *Process) waitUntilReady() error {
	timeout := time.After(startTimeout)
	for process.checkReady() != nil {
		select {
		case <-timeout:
			process.Stop(syscall.SIGKILL)
		case <-process.exited:
			output, _ := os.ReadFile(process.LogPath)
			return fmt.Errorf("%s did not become ready:\n%s", process.arguments[0], output)
		case <-time.After(pollInterval):
		}
	}
	return nil
}

// CheckListening returns an error unless the program accepts connections.
func (process *Process) CheckListening() error {
	connection, err := net.Dial("tcp", process.Address)
	if err != nil {
		return err
	}
	return connection.Close()
}

// Stop sends signal, waits for the program to exit and returns its exit code.
func (process *Process) Stop(signal syscall.Signal) int {
	if process.command == nil {
		return 0
	}
	// Signal fails only if the program has already exited.
	_ = process.command.Process.Signal(signal)
	<-process.exited
	return process.command.ProcessState.ExitCode()
}

// GetPeakMemoryMB returns the largest resident size of the running program.
func (process *Process) GetPeakMemoryMB() (float64, error) {
	return ReadPeakMemoryMB(process.command.Process.Pid)
}

var peakMemoryPattern = regexp.MustCompile(`VmHWM:\s+(\d+) kB`)

// ReadPeakMemoryMB returns the largest resident size of a running process on Linux.
func ReadPeakMemoryMB(pid int) (float64, error) {
	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", pid))
	if err != nil {
		return 0, err
	}
	match := peakMemoryPattern.FindSubmatch(status)
	if match == nil {
		return 0, fmt.Errorf("process %d has exited", pid)
	}
	kilobytes, err := strconv.ParseFloat(string(match[1]), 64)
	return kilobytes / 1024, err
}

// newProcess reserves a loopback port and names the log file after it.
func newProcess(directory string) (process *Process, port string, err error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, "", fmt.Errorf("find a free port: %w", err)
	}
	port = strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
	return &Process{Address: listener.Addr().String(), LogPath: filepath.Join(directory, port+".log")}, port, listener.Close()
}
