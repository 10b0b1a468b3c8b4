export const MEAL_MASTER_TEXT = `MMMMM----- Recipe via Meal-Master (tm) v8.05

      Title: Plum Cobbler
 Categories: Puddings, Fruit
      Yield: 6 servings

      2 lb Plums; halved and                   1 ts Cinnamon
           -stoned                               pn Salt
    1/2 c  Sugar

MMMMM--------------------------TOPPING-------------------------------
  1 1/2 c  Flour
      2 T  Crème fraîche
      1 lg Egg

  Heat the oven to 375 F. Toss the plums with the sugar, cinnamon and
  salt, and spread them in a dish.

  Stir the topping together, spoon it over and bake for
  40 minutes.

MMMMM
`

export const MASTERCOOK_TEXT = `                     *  Exported from  MasterCook  *

                               Leek Gratin

Recipe By     : The café
Serving Size  : 4     Preparation Time :0:20
Categories    : Side Dishes                     Vegetables
                Winter

  Amount  Measure       Ingredient -- Preparation Method
--------  ------------  --------------------------------
   4      large         leeks -- trimmed, washed
                        -- and sliced
   1 1/2  cups          cream
                        -----Topping-----
     1/2  cup           Gruyère -- grated

Soften the leeks in the cream over a low heat,
then tip them into a dish.

Scatter the cheese on top and bake until brown.

Description:
  "Good beside a roast."
S(Internet address):
  "https://example.com/gratin"
Start to Finish Time:
  "1:05"
T(Baking time):
  "0:45"

                   - - - - - - - - - - - - - - - - - -

Per Serving (excluding unknown items): 410 Calories; 36g Fat

NOTES : Keeps for two days
in the fridge.

Nutr. Assoc. : 0 0 0 0
`

export const MASTERCOOK_XML = `<?xml version="1.0" standalone="yes" encoding="ISO-8859-1"?>
<!DOCTYPE mx2 SYSTEM "mx2.dtd">
<mx2 source="MasterCook">
<Summ><Nam>Oat Biscuits</Nam></Summ>
<RcpE name="Oat Biscuits" author="Renée" img="Oat Biscuits.jpg">
<RTxt><![CDATA[
* Exported from MasterCook *

Oat Biscuits
]]></RTxt>
<Serv qty="0"/>
<PrpT elapsed="0:15"/>
<CatS><CatT>
Baking
</CatT></CatS>
<IngR name="oats" unit="cups" qty="1 1/2"/>
<IngR name="butter" unit="cup" qty="½"><IPrp>
melted
</IPrp></IngR>
<IngR name="Icing" code="S"></IngR>
<IngR name="sugar &amp; water"></IngR>
<DirS><DirT>Stir and shape.</DirT><DirT>Bake at 350°F.</DirT></DirS>
<Yield unit="biscuits" qty="24.000000"/>
<AltT label="Bake" elapsed="0:12"/>
<TTim elapsed="0:30"/>
<Note>They crisp as they cool.</Note>
</RcpE>
</mx2>
`

export const PLAN_TO_EAT_CSV = `Title,Course,Description,Source,Url,Prep Time,Cook Time,Total Time,Servings,Yield,Ingredients,Directions,Tags
Soda Bread,Breads,"Quick, and good warm.",Gran,https://example.com/soda,10,35,45,8,1 loaf,", Dough
4 cups flour
1½ cups buttermilk, cold","Mix to a soft dough.
Bake until it sounds hollow.","Irish, Easy"
Café Toast,,,,,,,,,,2 slices bread,Toast the bread.,
`

export const RECIPE_KEEPER_HTML = `<!DOCTYPE html><html><body>
<div class="recipe-details">
<meta content="True" itemprop="recipeIsFavourite">
<img src="images/tart_0.jpg" class="recipe-photo"/>
<h2 itemprop="name">Pear Tart</h2>
<div>Courses: <span itemprop="recipeCourse">Dessert</span></div>
<div>Categories: <span>Pastry, Fruit</span>
<meta content="Pastry" itemprop="recipeCategory"><meta content="Fruit" itemprop="recipeCategory"></div>
<div>Source: <span itemprop="recipeSource">The blue notebook</span></div>
<div>Serving size: <span itemprop="recipeYield">Serves 6-8</span></div>
<meta content="PT20M" itemprop="prepTime"><meta content="PT1H5M" itemprop="cookTime">
<div itemprop="recipeIngredients">
<p><b>Pastry</b></p><p>1&#189; cups flour</p><p></p><p>FILLING</p><p>4 pears</p>
</div>
<div itemprop="recipeDirections"><p>1. Line the tin.</p><p></p><p>2. Fill &amp; bake.</p></div>
<div itemprop="recipeNotes"><p>Serve with crème.</p></div>
<img src="images/tart_0.jpg" itemprop=photo0 /><img src="images/tart_1.jpg" itemprop=photo1 />
</div>
</body></html>
`

export const COPY_ME_THAT_HTML = `<!DOCTYPE html><html><body>
<div class = "recipe">
<div id = "name"> Bean Salad </div>
<a id = "original_link" href = "https://example.com/bean-salad">https://example.com/be</a>
<img class= "recipeImage" src = "images/bean.jpg"/>
<span class = "recipeCategory">lunch</span><span id="starred">Is starred.</span>
<div id = "description">A picnic dish.</div>
<div id = "servings">Servings: <a id="recipeYield">4</a></div>
<div id= "recipeIngredient_header">Ingredients</div>
<ul id = "recipeIngredients">
<li class= "recipeIngredient">2 cans beans</li>
<div class= "recipeIngredient_spacer"></div>
<div class= "recipeIngredient recipeIngredient_subheader">Dressing</div>
<li class= "recipeIngredient">¼ cup oil</li>
</ul>
<ol><li class = "instruction" value = "1">Rinse the beans.</li>
<li class = "instruction" value = "2">Toss with the oil.</li></ol>
<ul id = "recipeNotes"><li class = "recipeNote">Better next day.</li></ul>
</div>
</body></html>
`

export const PAPRIKA_HTML = `<!DOCTYPE html><html><body>
<div class="recipe" itemscope itemtype="http://schema.org/Recipe">
<div class="infobox">
<img src="Images/A%20B/soup.jpg" itemprop="image"/>
<h1 itemprop="name">Pea Soup</h1>
<p itemprop="recipeCategory">Soups, Spring</p>
<p><b>Prep Time: </b><span itemprop="prepTime">10 mins</span>
<b>Servings: </b><span itemprop="recipeYield">Serves: 4</span>
<a itemprop="url" href="https://example.com/soup"><span itemprop="author">example.com</span></a></p>
</div>
<div class="ingredientsbox">
<p itemprop="recipeIngredient"><strong>1½</strong> lb peas</p>
<p itemprop="recipeIngredient">Mint</p>
</div>
<div class="directionsbox"><div itemprop="recipeInstructions"><p>Simmer.</p><p>Purée.</p></div></div>
<div class="notesbox"><div itemprop="comment"><p>Freezes well.</p></div></div>
</div>
</body></html>
`

export const WEB_PAGE_HTML = `<!DOCTYPE html><html><head><title>Crêpes</title>
<script type="application/ld+json">
{"@type": "Recipe", "name": "Crêpes", "recipeYield": "4",
"recipeIngredient": ["1½ cups milk", "2 eggs", "1 cup flour"],
"recipeInstructions": ["Whisk everything together.", "Fry thinly."]}
</script></head><body><h1>Crêpes</h1></body></html>
`

export const PLAIN_TEXT = `Rice Pudding

Serves 4

Ingredients
½ cup rice
2 cups milk
2 tbsp crème fraîche

Method
1. Stir everything together in a dish.
2. Bake slowly for two hours.
`
