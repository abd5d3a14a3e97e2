package main

import (
	"bufio"
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"strings"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/audit"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/staff"
)

func createAdmin(ctx context.Context, args []string, stdin io.Reader) error {
	email, password, err := readCredentials("create-admin", args, stdin)
	if err != nil {
		return err
	}
	err = runInTransaction(ctx, func(tx *postgres.Tx) error {
		input := staff.NewUser{Email: email, Password: password, Role: staff.RoleAdmin}
		_, err := staff.CreateUser(ctx, tx, audit.CommandLineActor, input)
		return err
	})
	if err != nil {
		return explainCredentialError(err)
	}
	fmt.Printf("Created admin %s.\n", email)
	return nil
}

func resetPassword(ctx context.Context, args []string, stdin io.Reader) error {
	email, password, err := readCredentials("reset-password", args, stdin)
	if err != nil {
		return err
	}
	err = runInTransaction(ctx, func(tx *postgres.Tx) error {
		return staff.SetPassword(ctx, tx, audit.CommandLineActor, email, password)
	})
	if err != nil {
		return explainCredentialError(err)
	}
	fmt.Printf("Set the password of %s and ended its sessions.\n", email)
	return nil
}

func runInTransaction(ctx context.Context, work func(tx *postgres.Tx) error) error {
	db, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer db.Close()
	if err := db.CheckMigrated(ctx); err != nil {
		return err
	}
	return db.InTx(ctx, work)
}

// readCredentials takes the password from stdin, which keeps it out of the
// process list and the shell's history.
func readCredentials(command string, args []string, stdin io.Reader) (email, password string, err error) {
	flags := flag.NewFlagSet(command, flag.ExitOnError)
	flags.StringVar(&email, "email", "", "the account's email `address`")
	if err := flags.Parse(args); err != nil {
		return "", "", err
	}
	if email == "" {
		return "", "", fmt.Errorf("%s requires --email ADDRESS", command)
	}

	fmt.Fprintln(os.Stderr, "Reading the password from standard input.")
	line, err := bufio.NewReader(stdin).ReadString('\n')
	if err != nil && !errors.Is(err, io.EOF) {
		return "", "", fmt.Errorf("read password: %w", err)
	}
	return email, strings.TrimRight(line, "\r\n"), nil
}

// explainCredentialError rewords a field error for the command line.
func explainCredentialError(err error) error {
	fields := apperror.GetFields(err)
	switch {
	case len(fields) == 0:
		return err
	case fields[0].Field == "email":
		return errors.New("--email is not a valid address")
	default:
		return errors.New("the password must have at least 12 characters and at most 72 bytes of UTF-8")
	}
}
