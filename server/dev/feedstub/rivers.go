package feedstub

import (
	"bytes"
	"fmt"
	"text/template"
	"time"

	"machikoe/server/internal/town"
)

// RiverTelegram is a flood forecast for one river.
type RiverTelegram struct {
	EventID   string
	Status    string
	InfoType  string
	IssuedAt  time.Time
	Code      string
	RiverName string
	CityCodes []string
}

// NewRiverTelegram returns an operational telegram for an invented river.
func NewRiverTelegram(code string, issuedAt time.Time, cityCodes ...string) RiverTelegram {
	return RiverTelegram{
		EventID:   "839900000100",
		Status:    "通常",
		InfoType:  "発表",
		IssuedAt:  issuedAt,
		Code:      code,
		RiverName: "若葉川",
		CityCodes: cityCodes,
	}
}

func (t RiverTelegram) getPath() string {
	return fmt.Sprintf("%s%d_0_VXKO70_110000.xml", TelegramPaths, t.IssuedAt.UnixMilli())
}

var templateFunctions = template.FuncMap{
	"utc":  func(value time.Time) string { return value.UTC().Format(time.RFC3339Nano) },
	"jst":  func(value time.Time) string { return value.In(town.TimeZone).Format(time.RFC3339Nano) },
	"path": RiverTelegram.getPath,
}

var telegramTemplate = template.Must(template.New("telegram").Funcs(templateFunctions).Parse(`<?xml version="1.0" encoding="UTF-8"?>
<Report xmlns="http://xml.kishou.go.jp/jmaxml1/">
  <Control><DateTime>{{utc .IssuedAt}}</DateTime><Status>{{.Status}}</Status></Control>
  <Head xmlns="http://xml.kishou.go.jp/jmaxml1/informationBasis1/">
    <ReportDateTime>{{jst .IssuedAt}}</ReportDateTime>
    <EventID>{{.EventID}}</EventID>
    <InfoType>{{.InfoType}}</InfoType>
    <Headline>
      <Text>{{.RiverName}}では、今後の水位の変化に警戒してください。</Text>
      <Information type="指定河川洪水予報（予報区域）">
        <Item><Kind><Code>{{.Code}}</Code></Kind><Areas><Area><Name>{{.RiverName}}</Name></Area></Areas></Item>
      </Information>
    </Headline>
  </Head>
  <Body xmlns="http://xml.kishou.go.jp/jmaxml1/body/meteorology1/">
    <Warning><Item><Areas>{{range .CityCodes}}<Area><CityCode>{{.}}</CityCode></Area>{{end}}</Areas></Item></Warning>
  </Body>
</Report>`))

var atomTemplate = template.Must(template.New("feed").Funcs(templateFunctions).Parse(`<?xml version="1.0" encoding="utf-8"?>
<feed xmlns="http://www.w3.org/2005/Atom">
  <updated>{{jst .UpdatedAt}}</updated>
  {{- range .Telegrams}}
  <entry><updated>{{utc .IssuedAt}}</updated><link type="application/xml" href="https://jma.invalid{{path .}}"/></entry>
  {{- end}}
</feed>`))

// RenderRiverTelegram returns the XML of telegram.
func RenderRiverTelegram(telegram RiverTelegram) []byte {
	return mustExecuteTemplate(telegramTemplate, telegram)
}

// RenderAtomFeed lists the telegrams issued within retention before updatedAt.
func RenderAtomFeed(updatedAt time.Time, retention time.Duration, telegrams ...RiverTelegram) []byte {
	var retained []RiverTelegram
	for _, telegram := range telegrams {
		if updatedAt.Sub(telegram.IssuedAt) <= retention {
			retained = append(retained, telegram)
		}
	}
	return mustExecuteTemplate(atomTemplate, map[string]any{"UpdatedAt": updatedAt, "Telegrams": retained})
}

func mustExecuteTemplate(documentTemplate *template.Template, data any) []byte {
	var buffer bytes.Buffer
	if err := documentTemplate.Execute(&buffer, data); err != nil {
		panic(err)
	}
	return buffer.Bytes()
}
