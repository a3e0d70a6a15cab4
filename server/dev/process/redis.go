package process

// NewRedis returns a redis-server process with an append-only file in directory,
// as the deployment guide configures it.
func NewRedis(directory string) (*Process, error) {
	redis, port, err := newProcess(directory)
	if err != nil {
		return nil, err
	}
	redis.arguments = []string{"redis-server", "--bind", "127.0.0.1", "--port", port, "--appendonly", "yes", "--save", ""}
	redis.checkReady = redis.CheckListening
	return redis, nil
}
