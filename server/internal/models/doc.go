// Package models holds the GORM entities. The SQL migrations define their tables.
package models
