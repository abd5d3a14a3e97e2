package main

import (
	"os"

	"machikoe/server/internal/filestore"
)

// stageSeedFile stages a file of dev/seed/ as an upload, which the caller must Close.
func stageSeedFile(files *filestore.Store, name string, maxBytes int64) (*filestore.Upload, error) {
	file, err := os.Open(getSeedPath(name))
	if err != nil {
		return nil, err
	}
	defer file.Close()
	return files.Stage(file, maxBytes)
}
