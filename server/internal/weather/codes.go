package weather

// kind is the meaning of a JMA code.
type kind struct {
	name       string
	level      Level
	alertLevel int
}

// weatherKinds holds the codes in use since JMA's reorganisation of 2026-05-28.
var weatherKinds = map[string]kind{
	"10": {"レベル２大雨注意報", LevelAdvisory, 2},
	"03": {"レベル３大雨警報", LevelWarning, 3},
	"43": {"レベル４大雨危険警報", LevelDanger, 4},
	"33": {"レベル５大雨特別警報", LevelEmergency, 5},
	"29": {"レベル２土砂災害注意報", LevelAdvisory, 2},
	"09": {"レベル３土砂災害警報", LevelWarning, 3},
	"49": {"レベル４土砂災害危険警報", LevelDanger, 4},
	"39": {"レベル５土砂災害特別警報", LevelEmergency, 5},
	"19": {"レベル２高潮注意報", LevelAdvisory, 2},
	"08": {"レベル３高潮警報", LevelWarning, 3},
	"48": {"レベル４高潮危険警報", LevelDanger, 4},
	"38": {"レベル５高潮特別警報", LevelEmergency, 5},
	"15": {"強風注意報", LevelAdvisory, 0},
	"05": {"暴風警報", LevelWarning, 0},
	"35": {"暴風特別警報", LevelEmergency, 0},
	"13": {"風雪注意報", LevelAdvisory, 0},
	"02": {"暴風雪警報", LevelWarning, 0},
	"32": {"暴風雪特別警報", LevelEmergency, 0},
	"16": {"波浪注意報", LevelAdvisory, 0},
	"07": {"波浪警報", LevelWarning, 0},
	"37": {"波浪特別警報", LevelEmergency, 0},
	"12": {"大雪注意報", LevelAdvisory, 0},
	"06": {"大雪警報", LevelWarning, 0},
	"36": {"大雪特別警報", LevelEmergency, 0},
	"14": {"雷注意報", LevelAdvisory, 0},
	"17": {"融雪注意報", LevelAdvisory, 0},
	"20": {"濃霧注意報", LevelAdvisory, 0},
	"21": {"乾燥注意報", LevelAdvisory, 0},
	"22": {"なだれ注意報", LevelAdvisory, 0},
	"23": {"低温注意報", LevelAdvisory, 0},
	"24": {"霜注意報", LevelAdvisory, 0},
	"25": {"着氷注意報", LevelAdvisory, 0},
	"26": {"着雪注意報", LevelAdvisory, 0},
	"27": {"その他の注意報", LevelAdvisory, 0},
}

// riverKinds holds the codes of river-flood telegrams, which collide with weatherKinds.
var riverKinds = map[string]kind{
	"20": {"レベル２氾濫注意報", LevelAdvisory, 2},
	"21": {"レベル２氾濫注意報", LevelAdvisory, 2},
	"22": {"レベル２氾濫注意報", LevelAdvisory, 2},
	"30": {"レベル３氾濫警報", LevelWarning, 3},
	"31": {"レベル３氾濫警報", LevelWarning, 3},
	"40": {"レベル４氾濫危険警報", LevelDanger, 4},
	"41": {"レベル４氾濫危険警報", LevelDanger, 4},
	"51": {"レベル５氾濫特別警報", LevelEmergency, 5},
	"53": {"レベル５氾濫特別警報", LevelEmergency, 5},
}

// getKind resolves a code. An unknown code ranks as a warning, so that a kind
// which JMA adds later still reaches residents.
func getKind(codeSpace CodeSpace, code string) (result kind, isKnown bool) {
	kinds := weatherKinds
	if codeSpace == CodeSpaceRiver {
		kinds = riverKinds
	}
	if result, isKnown = kinds[code]; isKnown {
		return result, true
	}
	return kind{name: "気象庁の警報等（コード" + code + "）", level: LevelWarning}, false
}
