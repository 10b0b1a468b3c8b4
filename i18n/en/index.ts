import { add } from "./add"
import { backup } from "./backup"
import { categories } from "./categories"
import { common } from "./common"
import { cooking } from "./cooking"
import { dedication } from "./dedication"
import { editor } from "./editor"
import { extension } from "./extension"
import { importing } from "./importing"
import { library } from "./library"
import { navigation } from "./navigation"
import { nutrition } from "./nutrition"
import { pantry } from "./pantry"
import { recipe } from "./recipe"
import { scan } from "./scan"
import { settings } from "./settings"
import { sharing } from "./sharing"
import { shopping } from "./shopping"
import { sync } from "./sync"
import { transfer } from "./transfer"

export const en = {
  add,
  backup,
  categories,
  common,
  cooking,
  dedication,
  editor,
  extension,
  importing,
  library,
  navigation,
  nutrition,
  pantry,
  recipe,
  scan,
  settings,
  sharing,
  shopping,
  sync,
  transfer,
}
