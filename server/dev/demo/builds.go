package demo

import (
	"time"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
)

const answerInterval = 50 * time.Minute

type buildRecord struct {
	Title        string
	Author       string
	Category     api.BuildCategory
	IsQuestion   bool `yaml:"isQuestion"`
	Age          time.Duration
	Photos       []string
	Body         string
	Answers      []answerRecord
	HiddenReason *string `yaml:"hiddenReason"`
}

type answerRecord struct {
	Author            string
	Body              string
	IsAccepted        bool `yaml:"isAccepted"`
	IsHiddenByReports bool `yaml:"isHiddenByReports"`
}

func (d *dataset) addBuilds() {
	for _, record := range mustLoadData[[]buildRecord]("builds") {
		authorID := d.users.mustGetRow(record.Author).ID
		post := models.BuildPost{
			ID:         deriveID("post", record.Title),
			AuthorID:   authorID,
			Title:      record.Title,
			Body:       record.Body,
			Category:   record.Category,
			IsQuestion: record.IsQuestion,
			Photos:     d.media.addPhotos(authorID, record.Photos),
			CreatedAt:  d.now.Add(-record.Age),
		}
		if record.HiddenReason != nil {
			post.Hiding = models.Hiding{HiddenAt: new(post.CreatedAt.Add(moderationDelay)), HiddenReason: record.HiddenReason}
			d.recordPostHiding(post)
		}
		d.posts.addRow(post.Title, post)
		d.addAnswers(post, record.Answers)
	}
}

func (d *dataset) addAnswers(post models.BuildPost, records []answerRecord) {
	for index, record := range records {
		answer := models.Answer{
			ID:         deriveID("answer", post.ID, index),
			PostID:     post.ID,
			AuthorID:   d.users.mustGetRow(record.Author).ID,
			Body:       record.Body,
			IsAccepted: record.IsAccepted,
			CreatedAt:  post.CreatedAt.Add(time.Duration(index+1) * answerInterval),
		}
		if record.IsHiddenByReports {
			answer.HiddenAt = new(answer.CreatedAt.Add(moderationDelay))
			d.recordAnswerHiding(post, answer)
		} else {
			d.notifyAnswer(post, answer)
		}
		d.answers.addRow(answer.Body, answer)
	}
}
