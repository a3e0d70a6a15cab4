package apitest

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// InsertRows stores entities without the operations that lead to them.
func (server *Server) InsertRows(rows ...any) {
	for _, row := range rows {
		require.NoError(server.T, server.DB.Create(row).Error)
	}
}

// UpdateRow sets columns of one row, to arrange a state without the operation that leads to it.
func (server *Server) UpdateRow(table string, id uuid.UUID, columns JSON) {
	result := server.DB.Table(table).Where("id = ?", id).Updates(columns)
	require.NoError(server.T, result.Error)
	require.EqualValues(server.T, 1, result.RowsAffected)
}

// HideRow hides one row of table.
func (server *Server) HideRow(table string, id uuid.UUID) {
	server.UpdateRow(table, id, JSON{"hidden_at": server.GetTime(), "hidden_reason": "Off topic"})
}
